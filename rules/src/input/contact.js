import isEmail from 'validator/lib/isEmail.js';

import { accept, reject } from './parseResult.js';

export const SIGN_IN_CODE_LENGTH = 6;

/** Printable ASCII without the double quote, which would allow spaces and commas in an address. */
const EMAIL_CHARACTERS = /^[!#-~]{1,254}$/;
const DIGIT_SEPARATORS = /[\s./()\-\u200b-\u2015\u202a-\u202e]/g;

/** Parses an e-mail address into lower case, so that each mailbox has one account. */
export function parseEmail(text) {
  const email = text.trim().toLowerCase();
  return EMAIL_CHARACTERS.test(email) && isEmail(email) ? accept(email) : reject('email_invalid');
}

/** Parses a typed or pasted sign-in code. The value is a string, which keeps leading zeros. */
export function parseSignInCode(text) {
  const code = text.replace(DIGIT_SEPARATORS, '');
  const isValid = code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code);
  return isValid ? accept(code) : reject('code_malformed');
}

/** Parses a phone number into E.164. A number with no country code is Romanian. */
export function parsePhone(text) {
  const phone = text
    .replace(DIGIT_SEPARATORS, '')
    .replace(/^00/, '+')
    .replace(/^(?:\+?400?|0)/, '+40');
  if (phone === '') return accept(null);
  const pattern = phone.startsWith('+40') ? /^\+40[237]\d{8}$/ : /^\+[1-9]\d{7,14}$/;
  return pattern.test(phone) ? accept(phone) : reject('phone_invalid');
}
