import { createInstance, type i18n } from 'i18next';

import type { Language } from '../core';
import { english } from './en';
import { simplifiedChinese } from './zh-Hans';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

/**
 * Hermes has no `Intl.PluralRules`, so i18next applies the English plural rule to every language.
 * The Chinese resources therefore have both the `_one` and the `_other` key.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en: english, 'zh-Hans': simplifiedChinese },
    initAsync: false,
    // React Native renders strings as plain text, so HTML escaping would be visible.
    interpolation: { escapeValue: false },
  });
  return instance;
}
