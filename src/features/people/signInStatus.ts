import type { Profile } from '../../api/types';

export const SIGN_IN_STYLES = {
  noCode: { icon: 'key-outline', color: 'textMuted' },
  codeUnused: { icon: 'hourglass-outline', color: 'warning' },
  signedIn: { icon: 'checkmark-circle-outline', color: 'success' },
} as const;

export function getSignInStatus({ hasCode, hasSignedIn }: Profile): keyof typeof SIGN_IN_STYLES {
  if (!hasCode) {
    return 'noCode';
  }
  return hasSignedIn ? 'signedIn' : 'codeUnused';
}
