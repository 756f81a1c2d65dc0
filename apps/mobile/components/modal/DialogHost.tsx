import type { ReactElement } from 'react';
import { Modal, ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { PillButton } from '@/components/button/PillButton';
import { Panel } from '@/components/layout/Panel';
import { Words } from '@/components/text/Words';
import { tw } from '@/constants/theme';
import { dialogs } from '@/context/dialog';

/** The app's one dialog, opened with `confirm` or `choose`. */
export function DialogHost(): ReactElement | null {
  const dialog = useStore(dialogs, ({ open }) => open[0]);
  if (!dialog) return null;
  const { title, message, choices, cancel, answer } = dialog;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={() => answer()}>
      <ScrollView style={tw`bg-ground/80`} contentContainerStyle={tw`grow items-center justify-center px-5 py-16`}>
        <Panel style={tw`w-full max-w-[400px] p-5`}>
          <Words type="heading" role="heading" center>
            {title}
          </Words>
          {message ? (
            <Words tone="secondary" center style={tw`pb-2`}>
              {message}
            </Words>
          ) : null}
          {choices.map(({ value, label, look }) => (
            <PillButton key={value} label={label} look={look} onPress={() => answer(value)} />
          ))}
          {cancel ? <PillButton label={cancel} look="outline" onPress={() => answer()} /> : null}
        </Panel>
      </ScrollView>
    </Modal>
  );
}
