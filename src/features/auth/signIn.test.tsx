import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { AppError } from '../../api/errors';
import { renderApp } from '../../testing/renderApp';
import { getTestCongregation, pressButton, pressControl, typeInto } from '../../testing/renderScreen';
import type { ResponseStubs } from '../../testing/stubResponses';
import { parseSignInLink } from './signInCodes';
import { readSession } from './storedSession';

const SESSION = { token: 'token', personId: getTestCongregation().elderId, mfaPassed: true };
const ADMIN_SESSION = { ...SESSION, mfaPassed: false, isTotpEnrolled: true, hasPasskey: true };

function rejectWith(status: number, code: string, details = {}): () => never {
  return () => {
    throw new AppError(code, code, { status, details });
  };
}

async function signIn(stubs: ResponseStubs) {
  const app = await renderApp(stubs);
  await pressButton('Sign in');
  await typeInto('Congregation code', 'r7vk2m');
  await typeInto('Personal code', '4tq9-hd2o');
  await pressButton('Sign in');
  return app;
}

describe('Sign in', () => {
  it('sends the codes in their normal form', async () => {
    const createSession = jest.fn(() => SESSION);

    await signIn({ 'post /auth/sign-in': createSession });

    expect(createSession).toHaveBeenCalledWith({ congregationCode: 'R7VK2M', personalCode: '4TQ9HD20' });
  });

  it('stores the session in the keychain', async () => {
    const { platform } = await signIn({ 'post /auth/sign-in': () => SESSION });

    expect(await readSession(platform)).toEqual({ token: 'token', personId: SESSION.personId });
  });

  it('marks an incomplete code', async () => {
    await renderApp();
    await pressButton('Sign in');

    await typeInto('Congregation code', 'R7VK2M');
    await pressButton('Sign in');

    expect(screen.getByText('Enter all 8 characters.')).toBeOnTheScreen();
  });

  it('replaces a code with one that is pasted after it', async () => {
    await renderApp();
    await pressButton('Sign in');
    await typeInto('Congregation code', 'R7VK2M');

    await typeInto('Congregation code', 'R7VK2Mxk ys e5');

    expect(screen.getByLabelText('Congregation code')).toHaveDisplayValue('XKYSE5');
  });

  it('keeps the codes after a refusal', async () => {
    await signIn({ 'post /auth/sign-in': rejectWith(401, 'invalid_codes') });

    expect(screen.getByText(/These codes don’t match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Personal code')).toHaveDisplayValue('4TQ9HD20');
  });

  it('says how long the device is blocked', async () => {
    await signIn({ 'post /auth/sign-in': rejectWith(429, 'too_many_attempts', { count: 15 }) });

    expect(screen.getByText('Too many attempts. Try again in 15 minutes.')).toBeOnTheScreen();
  });

  it('says why the server ended a session', async () => {
    await signIn({ 'post /auth/sign-in': () => SESSION, 'get /sync': rejectWith(401, 'session_revoked') });

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  });

  it('opens filled in from the link that launched the app', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('lampstand://sign-in/R7VK2M/4TQ9HD2A');

    await renderApp();

    expect(screen.getByLabelText('Personal code')).toHaveDisplayValue('4TQ9HD2A');
  });

  it.each([null, 'lampstand://sign-in/R7VK2M', 'lampstand://sign-in/R7VK2M/4TQ9HD2A9'])(
    'ignores the link %s',
    url => {
      expect(parseSignInLink(url)).toBeUndefined();
    },
  );
});

describe('second step', () => {
  it('stores no session before it is passed', async () => {
    const { platform } = await signIn({ 'post /auth/sign-in': () => ADMIN_SESSION });

    expect(screen.getByRole('heading', { name: 'One more step' })).toBeOnTheScreen();
    expect(await readSession(platform)).toBeUndefined();
  });

  it('shows the remaining attempts and clears a wrong code', async () => {
    await signIn({
      'post /auth/sign-in': () => ADMIN_SESSION,
      'post /auth/mfa': rejectWith(403, 'mfa_invalid', { count: 4 }),
    });

    await typeInto('6-digit code', '000 000');

    expect(screen.getByText('That is not right. 4 attempts left.')).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('accepts a recovery code', async () => {
    const passSecondStep = jest.fn();
    await signIn({ 'post /auth/sign-in': () => ADMIN_SESSION, 'post /auth/mfa': passSecondStep });

    await pressButton('Use a recovery code');
    await typeInto('Recovery code', 'AAAAA-22222');
    await pressButton('Verify');

    expect(passSecondStep).toHaveBeenCalledWith({ recoveryCode: 'AAAAA-22222' });
  });

  it('spends no attempt on a cancelled passkey prompt', async () => {
    const passSecondStep = jest.fn();
    const { platform } = await signIn({
      'post /auth/sign-in': () => ADMIN_SESSION,
      'post /auth/passkey-challenges': () => ({ credentialIds: [] }),
      'post /auth/mfa': passSecondStep,
    });
    jest.mocked(platform.getPasskeyAssertion).mockResolvedValue(null);

    await pressButton('Use a passkey');

    expect(platform.getPasskeyAssertion).toHaveBeenCalled();
    expect(passSecondStep).not.toHaveBeenCalled();
  });
});

describe('enrolment', () => {
  const ENROLMENT_STUBS = {
    'post /auth/sign-in': () => ({ ...ADMIN_SESSION, isTotpEnrolled: false }),
    'post /auth/totp/enrolment': () => ({ secret: 'JBSWY3DP', uri: 'otpauth://totp/Lampstand' }),
    'post /auth/totp/confirmation': () => ({ recoveryCodes: ['AAAAA-22222'] }),
  };

  it('stays on the recovery codes until they are saved', async () => {
    await signIn(ENROLMENT_STUBS);
    await typeInto('6-digit code', '123456');

    await pressButton('Back');

    expect(screen.getByText('AAAAA-22222')).toBeOnTheScreen();
    expect(screen.getByText(/Save the codes and tick the box/)).toBeOnTheScreen();
  });

  it('signs in once the recovery codes are saved', async () => {
    const { platform } = await signIn(ENROLMENT_STUBS);
    await typeInto('6-digit code', '123456');

    await pressControl('checkbox', 'I have saved these codes');
    await pressButton('Continue');

    expect(await readSession(platform)).toBeDefined();
  });
});

it('ends the server session at sign-out', async () => {
  const deleteSession = jest.fn();
  const { platform } = await signIn({
    'post /auth/sign-in': () => SESSION,
    'post /auth/sign-out': deleteSession,
  });
  await pressButton('More');
  await pressButton(/^Settings/);

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(deleteSession).toHaveBeenCalled();
  expect(await readSession(platform)).toBeUndefined();
});
