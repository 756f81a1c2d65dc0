import type { TextStyle } from 'react-native';
import { faces } from '@/constants/fonts';
import { LARGE_TEXT_SCALE, typeStyles, type TypeStyle } from '@/constants/theme';
import { LARGE_TEXT } from '@/data/store/settings';
import { useLocalValue } from './useLocalValue';
import { useLanguage } from './useSettings';

export const useTextScale = (): number => (useLocalValue(LARGE_TEXT) ? LARGE_TEXT_SCALE : 1);

export function useTypeStyle(name: TypeStyle): TextStyle & { fontSize: number } {
  const { font, size } = typeStyles[name];
  return { ...faces[useLanguage()][font], fontSize: size * useTextScale() };
}
