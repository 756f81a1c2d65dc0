import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, typeStyles, type ColorName, type TypeStyle } from '@/constants/theme';
import { useTypeStyle } from '@/hooks/useTypeStyle';

export type Tone = Extract<ColorName, 'heading' | 'body' | 'secondary' | 'disabled' | 'link' | 'good' | 'error'>;

interface Props extends TextProps {
  type?: TypeStyle;
  tone?: Tone;
  center?: boolean;
}

/** All text in the app, so that the large-text setting reaches all of it. */
export function Words({ type = 'body', tone, center, style, ...props }: Props): ReactElement {
  const typeStyle = useTypeStyle(type);
  const color = colors[tone ?? (typeStyles[type].font === 'heading' ? 'heading' : 'body')];
  const lineHeight = Math.round(typeStyle.fontSize * 1.4);
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typeStyle, { color, lineHeight, flexShrink: 1, minWidth: 0 }, center && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
