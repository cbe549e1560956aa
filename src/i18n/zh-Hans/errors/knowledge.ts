import type { KnowledgeErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const knowledgeErrors: ErrorTexts<KnowledgeErrorCode> = {};
