import { Passkey } from 'react-native-passkey';

import { AppError } from '../../api/errors';
import type { PasskeyAdapters } from '../passkeys';

/** The library rejects with a plain object, not an `Error`. */
function handleFailure({ error, message }: { error: string; message: string }): null {
  if (error === 'UserCancelled') {
    return null;
  }
  throw new AppError(error === 'CredentialAlreadyExists' ? 'passkey_exists' : 'passkey_failed', message);
}

export const passkeyAdapters: PasskeyAdapters = {
  isPasskeySupported: () => Passkey.isSupported(),
  createPasskey: options => Passkey.create(options).catch(handleFailure),
  getPasskeyAssertion: options => Passkey.get(options).catch(handleFailure),
};
