// The JSON forms of WebAuthn's options and responses, in which binary values are Base64url.

export interface CredentialDescriptor {
  type: 'public-key';
  id: string;
}

interface PasskeyCreationOptions {
  challenge: string;
  rp: { id: string; name: string };
  user: { id: string; name: string; displayName: string };
  pubKeyCredParams: { type: 'public-key'; alg: number }[];
  excludeCredentials: CredentialDescriptor[];
  authenticatorSelection: { residentKey: 'required'; requireResidentKey: true; userVerification: 'required' };
  attestation: 'none';
}

interface PasskeyRequestOptions {
  challenge: string;
  rpId: string;
  allowCredentials: CredentialDescriptor[];
  userVerification: 'required';
}

interface PasskeyRegistration {
  response: { clientDataJSON: string; attestationObject: string };
}

export interface PasskeyAssertion {
  id: string;
  response: { clientDataJSON: string; authenticatorData: string; signature: string };
}

/** Both ceremonies resolve to null if the user cancels. */
export interface PasskeyAdapters {
  isPasskeySupported: () => boolean;
  createPasskey: (options: PasskeyCreationOptions) => Promise<PasskeyRegistration | null>;
  getPasskeyAssertion: (options: PasskeyRequestOptions) => Promise<PasskeyAssertion | null>;
}
