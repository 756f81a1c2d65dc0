import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '@/components/background/Backdrop';
import { HeaderPill } from '@/components/navigation/HeaderPill';
import { tw } from '@/constants/theme';
import { ScrollingPage } from './ScrollingPage';

/** The padding that keeps content clear of the floating tab bar and the home bar. */
export function useContentPadding(): ViewStyle {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return { paddingHorizontal: 14, paddingTop: 14, paddingBottom: (tabBarHeight ?? bottom) + 20 };
}

interface Props {
  title: string;
  /** Round buttons at the header's right. */
  actions?: ReactNode;
  /** Off for a screen that brings its own list or canvas, padded by `useContentPadding`. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({ title, actions, scroll = true, children }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const padding = useContentPadding();
  return (
    <View style={tw`flex-1`} role="main">
      <Backdrop />
      <KeyboardAvoidingView
        behavior="padding"
        style={[tw`w-full max-w-[600px] flex-1 self-center`, { paddingTop: top + 10 }]}
      >
        <HeaderPill title={title} actions={actions} />
        {scroll ? <ScrollingPage contentContainerStyle={[tw`gap-4`, padding]}>{children}</ScrollingPage> : children}
      </KeyboardAvoidingView>
    </View>
  );
}
