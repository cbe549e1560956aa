import type { CharacterErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const characterErrors: ErrorTexts<CharacterErrorCode> = {};
