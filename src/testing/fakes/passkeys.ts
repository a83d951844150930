import type { PasskeyAdapters } from '../../platform/passkeys';

export function createFakePasskeyAdapters(): PasskeyAdapters {
  return {
    isPasskeySupported: () => true,
    createPasskey: jest.fn(async () => ({
      response: { clientDataJSON: 'client-data', attestationObject: 'attestation' },
    })),
    getPasskeyAssertion: jest.fn(async () => ({
      id: 'credential',
      response: { clientDataJSON: 'client-data', authenticatorData: 'authenticator', signature: 'signature' },
    })),
  };
}
