import type { ChatErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const chatErrors: ErrorTexts<ChatErrorCode> = {};
