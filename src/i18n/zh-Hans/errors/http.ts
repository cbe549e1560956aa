import type { HttpErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const httpErrors: ErrorTexts<HttpErrorCode> = {
  connection_lost: { title: '连接已断开', description: '请检查网络连接后重试。' },
};
