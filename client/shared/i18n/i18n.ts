import type { Language, LocalizedText } from '@loquat/domain/common/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { create } from 'zustand';

const i18n = createInstance({
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  resources: {},
  // React escapes text itself.
  interpolation: { escapeValue: false },
});
void i18n.init();

function getDeviceLanguage(): Language {
  return getLocales()[0]?.languageCode === 'zh' ? 'zh' : 'en';
}

export const useLanguage = create<Language>(getDeviceLanguage);

export function setLanguage(language: Language): void {
  useLanguage.setState(language, true);
}

/** `enOne` is the English text when `count` is 1. */
type StringDefinition = LocalizedText & { enOne?: string };
export type Translate<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>,
) => string;

function createTranslator(language: Language, namespace: string): Translate<string> {
  const translate = i18n.getFixedT(language, namespace) as Translate<string>;
  // Most strings take no values, and i18next's lookup is a noticeable part of a list's render.
  const plainTexts: Record<string, string> = {};
  return (key, values) => (values ? translate(key, values) : (plainTexts[key] ??= translate(key)));
}

/** Registers a feature's strings, and returns the hook that translates them. */
export function defineStrings<Key extends string>(
  namespace: string,
  strings: Record<Key, StringDefinition>,
): () => Translate<Key> {
  for (const [key, { en, enOne, zh }] of Object.entries<StringDefinition>(strings)) {
    i18n.addResources('en', namespace, { [key]: en, [`${key}_one`]: enOne });
    i18n.addResource('zh', namespace, key, zh);
  }
  const translators = {
    en: createTranslator('en', namespace),
    zh: createTranslator('zh', namespace),
  };
  return function useStrings() {
    return translators[useLanguage()];
  };
}
