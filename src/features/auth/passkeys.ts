import type { ApiClient } from '../../api/client';
import { buildRequest } from '../../api/request';
import type { Schemas } from '../../api/types';
import type { CredentialDescriptor, PasskeyAdapters } from '../../platform/passkeys';

const ES256_ALGORITHM = -7;

export type Api = Pick<ApiClient, 'send'>;

function fetchChallenge(api: Api): Promise<Schemas['PasskeyChallenge']> {
  return api.send(buildRequest('post', '/auth/passkey-challenges', {}));
}

function describeCredential(id: string): CredentialDescriptor {
  return { type: 'public-key', id };
}

/** Resolves to false if the user cancels. */
export async function registerPasskey(api: Api, platform: PasskeyAdapters, name: string): Promise<boolean> {
  const { challenge, rpId, userId, userName, credentialIds } = await fetchChallenge(api);
  const registration = await platform.createPasskey({
    challenge,
    rp: { id: rpId, name: 'Lampstand' },
    user: { id: userId, name: userName, displayName: userName },
    pubKeyCredParams: [{ type: 'public-key', alg: ES256_ALGORITHM }],
    excludeCredentials: credentialIds.map(describeCredential),
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
    attestation: 'none',
  });
  if (!registration) {
    return false;
  }
  const { clientDataJSON: clientDataJson, attestationObject } = registration.response;
  await api.send(
    buildRequest('post', '/auth/passkeys', { body: { name, clientDataJson, attestationObject } }),
  );
  return true;
}

/** Resolves to null if the user cancels. */
export async function createPasskeyProof(
  api: Api,
  platform: PasskeyAdapters,
): Promise<Schemas['MfaInput'] | null> {
  const { challenge, rpId, credentialIds } = await fetchChallenge(api);
  const assertion = await platform.getPasskeyAssertion({
    challenge,
    rpId,
    allowCredentials: credentialIds.map(describeCredential),
    userVerification: 'required',
  });
  if (!assertion) {
    return null;
  }
  const { clientDataJSON: clientDataJson, authenticatorData, signature } = assertion.response;
  return { passkey: { credentialId: assertion.id, clientDataJson, authenticatorData, signature } };
}
