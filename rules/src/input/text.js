/* eslint-disable no-control-regex -- these patterns exist to find control characters */
import isLength from 'validator/lib/isLength.js';

import { accept, reject } from './parseResult.js';

/** Control characters other than tab and line breaks, and unpaired surrogates. */
const FORBIDDEN_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f-\u009f\ud800-\udfff]/u;
/** Line breaks, tabs, and overrides of the writing direction. */
const LAYOUT_CHARACTERS = /[\t\n\r\u2028-\u202e\u2066-\u2069]/;

/**
 * Parses free text. Blank text becomes null. Multiline text is kept as typed, and a single line is
 * trimmed. An emoji counts as one character towards `maxLength`.
 */
export function parseText(text, { maxLength, required = false, multiline = false }) {
  if (text.trim() === '') return required ? reject('text_required') : accept(null);
  const value = multiline ? text : text.trim();
  if (!isLength(value, { max: maxLength })) return reject('text_too_long', { maxLength });
  if (FORBIDDEN_CHARACTERS.test(value)) return reject('text_invalid');
  if (!multiline && LAYOUT_CHARACTERS.test(value)) return reject('text_not_single_line');
  return accept(value);
}
