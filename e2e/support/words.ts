import { require as loadModule } from 'tsx/cjs/api';
import type { Language } from '@memorial/core';

// The app is not an ES module package, so Playwright cannot import it.
const text = loadModule('../../apps/mobile/constants/text/index.ts', import.meta.url);

/** The app's own text, by feature. */
export const wordsIn = (language: Language) =>
  Object.fromEntries(Object.keys(text).map((feature) => [feature, text[feature][language]]));

/** Matches a sentence whatever fills its slots. */
export const like = (sentence: string) => new RegExp(sentence.replace(/[()?.+]/g, '\\$&').replace(/{{\w+}}/g, '.+'));
