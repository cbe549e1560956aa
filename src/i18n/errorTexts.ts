import type { ErrorCode } from '../core';

export type ErrorText = {
  title: string;
  /** Names the cause and the next step. It can interpolate the error's `values`. */
  description: string;
};

export type ErrorTexts<Code extends ErrorCode> = Record<Code, ErrorText>;
