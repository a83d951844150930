import { normalizeCode } from '../../components/CodeInput';
import type { Schemas } from '../../api/types';

export const CONGREGATION_CODE_LENGTH = 6;
export const PERSONAL_CODE_LENGTH = 8;
export const TOTP_LENGTH = 6;

export type SignInCodes = Schemas['SignInInput'];

/** Reads the codes from `lampstand://sign-in/<congregationCode>/<personalCode>`. */
export function parseSignInLink(url: string | null): SignInCodes | undefined {
  const match = /\/sign-in\/([0-9a-z]{6})\/([0-9a-z]{8})\/?$/i.exec(url ?? '');
  return match
    ? { congregationCode: normalizeCode(match[1]), personalCode: normalizeCode(match[2]) }
    : undefined;
}
