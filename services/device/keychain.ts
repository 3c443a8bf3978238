import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {KeychainAdapter} from '../adapters';

const SERVICE = 'org.strandline.app.session';
const INITIALIZED_KEY = 'isKeychainInitialized';

async function deleteRefreshToken(): Promise<void> {
  await resetGenericPassword({service: SERVICE});
}

/**
 * iOS keeps the keychain when the app is removed, but not its databases. The
 * flag has its own database, so that erasing the user's data does not reset it.
 */
async function deleteTokenOfPreviousInstallation(): Promise<void> {
  const database = createAsyncStorage('installation');
  if ((await database.getItem(INITIALIZED_KEY)) === null) {
    await deleteRefreshToken();
    await database.setItem(INITIALIZED_KEY, 'true');
  }
}

export const keychain: KeychainAdapter = {
  async readRefreshToken() {
    await deleteTokenOfPreviousInstallation();
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },
  async writeRefreshToken(refreshToken) {
    await deleteTokenOfPreviousInstallation();
    const result = await setGenericPassword('refreshToken', refreshToken, {
      service: SERVICE,
      // A refresh can complete just after the screen locks.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the entry ${SERVICE}`);
    }
  },
  deleteRefreshToken,
};
