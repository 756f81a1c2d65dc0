import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Words } from '@/components/text/Words';
import { tw } from '@/constants/theme';
import { Panel } from './Panel';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={tw`gap-2`}>
      <Words type="heading" role="heading" aria-level={2}>
        {title}
      </Words>
      <Panel>{children}</Panel>
    </View>
  );
}
