import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Backdrop } from '@/components/background/Backdrop';
import { EmptyState } from '@/components/item/EmptyState';
import { tw } from '@/constants/theme';

/** A whole page for when the app cannot show its screens. It needs no navigator. */
export function TroublePage(props: { title: string; message: string; children?: ReactNode }): ReactElement {
  return (
    <View role="main" style={tw`flex-1`}>
      <Backdrop />
      <ScrollView contentContainerStyle={tw`w-full max-w-[600px] grow justify-center self-center px-3.5 py-16`}>
        <EmptyState icon="alert" headsPage {...props} />
      </ScrollView>
    </View>
  );
}
