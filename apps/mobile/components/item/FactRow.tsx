import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Words, type Tone } from '@/components/text/Words';
import { tw } from '@/constants/theme';

/** A label and its value, side by side while they fit. */
export function FactRow({ label, value, tone }: { label: string; value: string; tone?: Tone }): ReactElement {
  return (
    <View accessible style={tw`flex-row flex-wrap justify-between gap-x-4`}>
      <Words tone="secondary">{label}</Words>
      <Words tone={tone} style={tw`max-w-full`}>
        {value}
      </Words>
    </View>
  );
}
