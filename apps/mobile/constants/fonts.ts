import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_600SemiBold } from '@expo-google-fonts/nunito-sans/600SemiBold';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Raleway_700Bold } from '@expo-google-fonts/raleway/700Bold';
import { Platform, type TextStyle } from 'react-native';
import type { Language } from '@memorial/core';

export const fontFiles = { Raleway_700Bold, NunitoSans_400Regular, NunitoSans_600SemiBold, Poppins_500Medium };

type Faces = Record<'heading' | 'body' | 'strong' | 'input', TextStyle>;

const face = (name: keyof typeof fontFiles): TextStyle => ({
  fontFamily: Platform.OS === 'web' ? `${name}, sans-serif` : name,
});

/** The Latin faces have no kanji, so Japanese is set wholly in the system face. */
export const faces: Record<Language, Faces> = {
  en: {
    heading: { ...face('Raleway_700Bold'), fontVariant: ['lining-nums'] },
    body: face('NunitoSans_400Regular'),
    strong: face('NunitoSans_600SemiBold'),
    input: face('Poppins_500Medium'),
  },
  ja: { heading: { fontWeight: '700' }, body: {}, strong: { fontWeight: '600' }, input: {} },
};
