import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { createContext, useContext } from 'react';

import type { Language } from '../api/types';
import { createFormatter, type Formatter } from './format';
import de from './locales/de';
import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';

export const RESOURCES = { en, de, es, fr };

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

type WithoutPluralSuffix<Key> = Key extends `${infer Stem}_${'one' | 'many' | 'other'}` ? Stem : Key;
type KeyPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? WithoutPluralSuffix<Key>
    : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPaths<typeof en>;
export type Translate = (key: TranslationKey, values?: Record<string, unknown>) => string;

/** Everything that depends on a language. */
export interface Locale extends Formatter {
  language: Language;
  t: Translate;
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(LANGUAGES.map(language => [language, { translation: RESOURCES[language] }])),
  // React Native renders text as text, and documents escape it themselves.
  interpolation: { escapeValue: false },
});

/** Rows ask for the same few texts many times, so those without `values` are looked up once. */
function createTranslator(language: Language): Translate {
  const translate = i18n.getFixedT(language) as Translate;
  const cache = new Map<TranslationKey, string>();
  return (key, values) => {
    if (values) {
      return translate(key, values);
    }
    const text = cache.get(key) ?? translate(key);
    cache.set(key, text);
    return text;
  };
}

const locales = new Map<Language, Locale>();

/** Documents use the congregation's language; screens use `useLocale`. */
export function getLocale(language: Language): Locale {
  const locale = locales.get(language) ?? {
    language,
    t: createTranslator(language),
    ...createFormatter(language, RESOURCES[language].common.datePatterns),
  };
  locales.set(language, locale);
  return locale;
}

/** Filled once at the root, since `useTranslation` is too slow to call in every row. */
export const LocaleContext = createContext(getLocale('en'));

export function useLocale(): Locale {
  return useContext(LocaleContext);
}
