/** The link in a QR code, which the phone's camera opens on a filled-in Sign in. */
export function buildSignInLink(congregationCode: string, personalCode: string): string {
  return `lampstand://sign-in/${congregationCode}/${personalCode}`;
}

/** Splits a personal code into halves, which are easier to read out. Sign in ignores the space. */
export function formatPersonalCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
