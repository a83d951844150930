/** Prints the current 6-digit code of the test admin, or of the setup key that is passed as arguments. */
import { logins } from './logins.json';
import { generateTotp } from './totp';

const secret = process.argv.slice(2).join('').replaceAll(' ', '') || logins[0].totpSecret!;

console.log(generateTotp(secret.toUpperCase(), Date.now()));
