import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Words } from '@/components/text/Words';
import { tw } from '@/constants/theme';

export function Chip({ label, bright }: { label: string; bright?: boolean }): ReactElement {
  return (
    <View style={[tw`max-w-full rounded-2xl px-3 py-1`, bright ? tw`bg-accent` : tw`bg-chip`]}>
      <Words tone="heading">{label}</Words>
    </View>
  );
}
