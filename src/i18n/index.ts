export { createI18n } from './createI18n';
export type { ErrorText } from './errorTexts';
export type { Formatters } from './formatters';
export { useFormatters, useLanguage, useTranslateError } from './hooks';
