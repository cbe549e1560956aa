import type { ToolErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const toolErrors: ErrorTexts<ToolErrorCode> = {};
