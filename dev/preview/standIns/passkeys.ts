import { AppError } from '../../../src/api/errors';
import type { PasskeyAdapters } from '../../../src/platform/passkeys';

async function serializeCredential<Json>(ceremony: Promise<Credential | null>): Promise<Json | null> {
  try {
    return ((await ceremony) as PublicKeyCredential).toJSON() as Json;
  } catch (error) {
    const { name, message } = error as DOMException;
    if (name === 'NotAllowedError') {
      return null;
    }
    throw new AppError(name === 'InvalidStateError' ? 'passkey_exists' : 'passkey_failed', message);
  }
}

export const passkeyStandIns: PasskeyAdapters = {
  isPasskeySupported: () => Boolean(window.PublicKeyCredential?.parseCreationOptionsFromJSON),
  createPasskey: options =>
    serializeCredential(
      navigator.credentials.create({ publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options) }),
    ),
  getPasskeyAssertion: options =>
    serializeCredential(
      navigator.credentials.get({ publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options) }),
    ),
};
