import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tw } from '@/constants/theme';
import '@/device/camera-setup';

export const STILL_OPTIONS = { quality: 0.9, shutterSound: false, imageType: 'jpg' } as const;

/** The window for a camera's picture. It takes the room that the controls leave. */
export function Viewfinder({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      style={tw`min-h-40 grow items-center justify-center overflow-hidden rounded-2xl border border-accent bg-deep`}
    >
      {children}
    </View>
  );
}
