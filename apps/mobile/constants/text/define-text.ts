/** The same keys as the English text, less its singular forms, which Japanese does not have. */
type InJapanese<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : InJapanese<English[Key]>;
};

export function defineText<English>(
  en: English,
  ja: NoInfer<InJapanese<English>>,
): { en: English; ja: InJapanese<English> } {
  return { en, ja };
}
