import type { Phone } from './Phone';

/** Gives `phone` Chromium's virtual platform authenticator, which approves every prompt. */
export async function addVirtualAuthenticator({ page }: Phone): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
