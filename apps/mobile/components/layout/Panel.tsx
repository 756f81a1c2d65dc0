import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { colors, glow, tw } from '@/constants/theme';

const FILL = [colors.panel, colors.deep] as const;

/** The navy card. It grows with its text. */
export function Panel({ children, style, ...props }: ViewProps): ReactElement {
  return (
    <View style={[tw`gap-3 overflow-hidden rounded-2xl border border-accent/70 bg-panel p-4`, style]} {...props}>
      <LinearGradient colors={FILL} style={tw`absolute inset-0`} />
      <View style={[tw`absolute inset-0 rounded-2xl`, glow.soft]} />
      {children}
    </View>
  );
}

export const Rule = (): ReactElement => <View style={tw`h-px bg-rule`} />;
