import { generateTotp } from '../../dev/totp';
import { getLocale, type Translate } from '../../src/i18n';
import { NOW, type SeededCongregation } from './fixtures';
import type { Phone } from './Phone';

const ENGLISH = getLocale('en').t;

export async function submitCodes(
  phone: Phone,
  congregationCode: string,
  personalCode: string,
  t: Translate = ENGLISH,
): Promise<void> {
  await phone.fill(t('auth.signIn.congregationCode'), congregationCode);
  await phone.fill(t('auth.signIn.personalCode'), personalCode);
  await phone.press(t('auth.signIn.title'));
}

/** Goes from Welcome through the first step of signing in. */
export async function signInAs(
  phone: Phone,
  congregation: SeededCongregation,
  role: keyof SeededCongregation['logins'],
  t: Translate = ENGLISH,
): Promise<void> {
  await phone.press(t('auth.signIn.title'));
  await submitCodes(phone, congregation.code, congregation.logins[role].personalCode, t);
}

/** Types the code of `secret` at `isoTime`, which the form then sends. */
export function enterTotp(
  phone: Phone,
  secret: string,
  t: Translate = ENGLISH,
  isoTime = NOW,
): Promise<void> {
  return phone.fill(t('auth.secondStep.code'), generateTotp(secret, Date.parse(isoTime)));
}

export async function readSetupKey(phone: Phone): Promise<string> {
  return (await phone.getText(/^([A-Z2-7]{4}\s){7}[A-Z2-7]{4}$/).innerText()).replace(/\s/g, '');
}

export async function confirmCodesSaved(phone: Phone, t: Translate = ENGLISH): Promise<void> {
  await phone.press(t('auth.saveCodes.confirm'), 'checkbox');
  await phone.press(t('common.continue'));
}
