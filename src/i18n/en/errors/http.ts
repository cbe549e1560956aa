import type { HttpErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const httpErrors: ErrorTexts<HttpErrorCode> = {
  connection_lost: {
    title: 'Connection lost',
    description: 'Check your connection and try again.',
  },
};
