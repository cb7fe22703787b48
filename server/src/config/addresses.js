import { z } from 'zod';

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

export function isLoopbackUrl(url) {
  return LOOPBACK_HOSTNAME.test(new URL(url).hostname);
}

/** An https address, or an http one on loopback, without its trailing slash. */
export const httpsUrlSetting = z
  .url({ protocol: /^https?$/, error: 'must be an https:// address', abort: true })
  .refine((url) => url.startsWith('https:') || isLoopbackUrl(url), {
    error: 'must use https:// unless it is a loopback address',
  })
  .transform((url) => url.replace(/\/$/, ''));
