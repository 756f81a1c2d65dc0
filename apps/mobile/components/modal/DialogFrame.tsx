import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Panel } from '@/components/layout/Panel';
import { Words } from '@/components/text/Words';
import { tw } from '@/constants/theme';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

/** A panel over the dimmed screen. */
export function DialogFrame({ title, onDismiss, children }: Props): ReactElement {
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={tw`bg-ground/80`}
        contentContainerStyle={tw`grow items-center justify-center px-5 py-16`}
      >
        <Panel style={tw`w-full max-w-[400px] p-5`}>
          <Words type="heading" role="heading" center>
            {title}
          </Words>
          {children}
        </Panel>
      </ScrollView>
    </Overlay>
  );
}
