import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

export interface OverlayProps {
  label: string;
  /** Android's back button, the Escape key, or VoiceOver's escape gesture. */
  onDismiss(): void;
  children: ReactNode;
}

/** A see-through layer over everything else, which alone takes taps and a screen reader's focus. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
