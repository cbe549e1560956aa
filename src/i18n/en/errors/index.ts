import type { ErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';
import { backupErrors } from './backup';
import { characterErrors } from './character';
import { chatErrors } from './chat';
import { commonErrors } from './common';
import { folderErrors } from './folder';
import { httpErrors } from './http';
import { imageErrors } from './image';
import { knowledgeErrors } from './knowledge';
import { providerErrors } from './provider';
import { toolErrors } from './tool';

export const errors: ErrorTexts<ErrorCode> = {
  ...backupErrors,
  ...characterErrors,
  ...chatErrors,
  ...commonErrors,
  ...folderErrors,
  ...httpErrors,
  ...imageErrors,
  ...knowledgeErrors,
  ...providerErrors,
  ...toolErrors,
};
