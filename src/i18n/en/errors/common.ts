import type { CommonErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const commonErrors: ErrorTexts<CommonErrorCode> = {
  unexpected: { title: 'Something went wrong', description: 'That didn’t work. Try again.' },
  cancelled: { title: 'Stopped', description: 'This was stopped before it finished.' },
  not_found: { title: 'No longer here', description: 'This item has been deleted.' },
  database_open_failed: {
    title: 'Can’t open your data',
    description:
      'Nothing was changed or deleted. Check that this phone has free space, then try again.',
  },
  database_too_new: {
    title: 'Update Keyfold',
    description: 'This data was saved by a newer version of Keyfold. Update the app to open it.',
  },
  storage_failed: {
    title: 'Storage problem',
    description: 'Keyfold couldn’t read or save data on this phone. Try again.',
  },
  storage_full: { title: 'This phone is full', description: 'Free up some space, then try again.' },
  keystore_failed: {
    title: 'Keystore unavailable',
    description:
      'Keyfold couldn’t use this phone’s secure keystore. Unlock the phone and try again.',
  },
  permission_denied: {
    title: 'Access is off',
    description: 'Allow it for Keyfold in this phone’s Settings.',
  },
};
