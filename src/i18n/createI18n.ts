import { createInstance, type i18n } from 'i18next';

import type { Language } from '../core';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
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
    resources,
    initAsync: false,
    // React Native renders strings as plain text, so HTML escaping would be visible.
    interpolation: { escapeValue: false },
  });
  return instance;
}
