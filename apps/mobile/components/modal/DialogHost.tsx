import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { PillButton } from '@/components/button/PillButton';
import { Words } from '@/components/text/Words';
import { tw } from '@/constants/theme';
import { dialogs } from '@/context/dialog';
import { DialogFrame } from './DialogFrame';

/** The app's one dialog, opened with `confirm` or `choose`. */
export function DialogHost(): ReactElement | null {
  const dialog = useStore(dialogs, ({ open }) => open[0]);
  if (!dialog) return null;
  const { title, message, choices, cancel, answer } = dialog;
  return (
    <DialogFrame title={title} onDismiss={() => answer()}>
      {message ? (
        <Words tone="secondary" center style={tw`pb-2`}>
          {message}
        </Words>
      ) : null}
      {choices.map(({ value, label, look }) => (
        <PillButton key={value} label={label} look={look} onPress={() => answer(value)} />
      ))}
      {cancel ? <PillButton label={cancel} look="outline" onPress={() => answer()} /> : null}
    </DialogFrame>
  );
}
