export { createI18n } from './createI18n';
export { useFormatters, useLanguage, useTranslateError } from './hooks';
