import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { tw } from '@/constants/theme';

// Not `display: none`: a list that measures nothing mounts every row, and is laid out anew on return.
const OUT_OF_SIGHT = { contentVisibility: 'hidden' } as ViewStyle;

/** A browser keeps the screens behind the top one in the page, where the keyboard could still reach them. */
function WebPage({ children }: { children: ReactNode }): ReactElement {
  return <View style={[tw`flex-1`, !useIsFocused() && OUT_OF_SIGHT]}>{children}</View>;
}

export const pageLayout =
  Platform.OS === 'web' ? ({ children }: { children: ReactNode }) => <WebPage>{children}</WebPage> : undefined;
