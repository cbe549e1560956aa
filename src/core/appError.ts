import type { BackupErrorCode } from './backup';
import type { CharacterErrorCode } from './character';
import type { ChatErrorCode } from './chat';
import type { HttpErrorCode } from './http';
import type { ImageErrorCode } from './image';
import type { KnowledgeErrorCode } from './knowledge';
import type { FolderErrorCode } from './folder';
import type { ProviderErrorCode } from './provider';
import type { ToolErrorCode } from './tool';

export type CommonErrorCode =
  | 'unexpected'
  | 'cancelled'
  | 'not_found'
  | 'database_open_failed'
  | 'database_too_new'
  | 'storage_failed'
  | 'storage_full'
  | 'keystore_failed'
  | 'permission_denied';

export type ErrorCode =
  | CommonErrorCode
  | HttpErrorCode
  | ProviderErrorCode
  | ChatErrorCode
  | FolderErrorCode
  | KnowledgeErrorCode
  | ToolErrorCode
  | CharacterErrorCode
  | ImageErrorCode
  | BackupErrorCode;

/** Values that the translation of an error code interpolates, such as `host` or `status`. */
export type ErrorValues = Record<string, string | number>;

/** The serializable form of an `AppError`, as rows and the store hold it. Contains no secret. */
export interface ErrorInfo {
  code: ErrorCode;
  detail: string;
  values?: ErrorValues;
}

/** A failure. Users see the translation of `code`; `detail` is the technical cause. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly values: ErrorValues | undefined;

  constructor(code: ErrorCode, detail: string, values?: ErrorValues) {
    super(detail);
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is AppError {
  return error instanceof AppError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  const hasMessage = typeof error === 'object' && error !== null && 'message' in error;
  return String(hasMessage ? error.message : error);
}

/** Converts a thrown value, or the `ErrorInfo` that a rejected store endpoint carries. */
export function toErrorInfo(error: unknown): ErrorInfo {
  if (error instanceof AppError) {
    return { code: error.code, detail: error.message, values: error.values };
  }
  return isErrorInfo(error) ? error : { code: 'unexpected', detail: getErrorMessage(error) };
}

function isErrorInfo(value: unknown): value is ErrorInfo {
  return typeof value === 'object' && value !== null && 'code' in value && 'detail' in value;
}
