import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import { AppError, getErrorMessage } from '../core';
import type { Keystore } from '../platform';

/** Never read, but Android rejects an empty user name. */
const USER_NAME = 'keyfold';

/** The library holds one secret per `service`, so each alias is its own service. */
export const keystore: Keystore = {
  async getSecret(alias) {
    const credentials = await getGenericPassword({ service: alias }).catch(throwKeystoreError);
    return credentials ? credentials.password : null;
  },
  async setSecret(alias, secret) {
    if (secret === '') throwKeystoreError(`secret for alias ${alias} is empty`);
    await setGenericPassword(USER_NAME, secret, {
      service: alias,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }).catch(throwKeystoreError);
  },
  async deleteSecret(alias) {
    await resetGenericPassword({ service: alias }).catch(throwKeystoreError);
  },
  listAliases: () => getAllGenericPasswordServices().catch(throwKeystoreError),
};

function throwKeystoreError(cause: unknown): never {
  throw new AppError('keystore_failed', getErrorMessage(cause));
}
