import { useEffect, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { tw } from '@/constants/theme';
import type { OverlayProps } from './Overlay';

/**
 * Not a Modal: iOS refuses to present one while another, a file picker or a share sheet is open or still closing.
 * React Native does not try again, so the question would never show and every later one would wait behind it.
 */
export function Overlay({ onDismiss, children }: OverlayProps): ReactElement {
  // The keyboard stands above every window.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View collapsable={false} onAccessibilityEscape={onDismiss} style={tw`flex-1`}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
