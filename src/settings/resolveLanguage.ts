import type { Language } from '../core';
import type { DeviceLocale } from '../platform';
import type { AppSettings } from './appSettings';

const traditionalChineseRegions = ['TW', 'HK', 'MO'];

/** For `system`, returns the first of `locales` that Keyfold is translated into, or English. */
export function resolveLanguage(
  setting: AppSettings['language'],
  locales: readonly DeviceLocale[]
): Language {
  if (setting !== 'system') return setting;
  const supportedLocale = locales.find(
    locale => locale.languageCode === 'en' || isSimplifiedChinese(locale)
  );
  return supportedLocale?.languageCode === 'zh' ? 'zh-Hans' : 'en';
}

function isSimplifiedChinese({
  languageCode,
  scriptCode,
  countryCode = '',
}: DeviceLocale): boolean {
  if (languageCode !== 'zh') return false;
  return scriptCode ? scriptCode === 'Hans' : !traditionalChineseRegions.includes(countryCode);
}
