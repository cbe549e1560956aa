import type { ProviderErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const providerErrors: ErrorTexts<ProviderErrorCode> = {};
