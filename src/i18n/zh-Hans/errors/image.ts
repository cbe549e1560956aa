import type { ImageErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const imageErrors: ErrorTexts<ImageErrorCode> = {};
