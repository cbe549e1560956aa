import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { toErrorInfo, type Language } from '../core';
import type { ErrorText } from './errorTexts';
import { createFormatters, type Formatters } from './formatters';

// Constructing Intl formatters is slow on Hermes, so all components share one set per language.
const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useFormatters(): Formatters {
  const language = useLanguage();
  formattersByLanguage[language] ??= createFormatters(language);
  return formattersByLanguage[language];
}

/** Returns a function that translates a thrown error or a stored `ErrorInfo`. */
export function useTranslateError(): (error: unknown) => ErrorText {
  const { t } = useTranslation('errors');
  return useCallback(
    error => {
      const { code, values } = toErrorInfo(error);
      return {
        title: t(`${code}.title`, { replace: values }),
        description: t(`${code}.description`, { replace: values }),
      };
    },
    [t]
  );
}
