import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { tw } from '@/constants/theme';

/** Covers its parent and does on iOS what a Modal would: it takes the taps and VoiceOver's focus from its siblings. */
export function CoveringView({ onDismiss, children }: { onDismiss(): void; children: ReactNode }): ReactElement {
  const view = useRef<View>(null);
  useEffect(() => {
    Keyboard.dismiss();
    if (view.current) AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
  }, []);
  return (
    <View ref={view} accessibilityViewIsModal onAccessibilityEscape={onDismiss} style={tw`absolute inset-0`}>
      {children}
    </View>
  );
}
