export const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

export function localizeTexts<Key extends string>(
  texts: Record<Key, LocalizedText>,
  language: Language,
): Record<Key, string> {
  const entries = Object.entries<LocalizedText>(texts).map(([key, text]) => [key, text[language]]);
  return Object.fromEntries(entries) as Record<Key, string>;
}
