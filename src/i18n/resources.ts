import type { Language } from '../core';
import { english } from './en';
import { simplifiedChinese } from './zh-Hans';

export const resources: Record<Language, typeof english> = {
  en: english,
  'zh-Hans': simplifiedChinese,
};
