import { SIGN_IN_CODE_LIFETIME_MS, SIGN_IN_CODE_RESEND_SECONDS } from '@naveta/rules';
import { useSession } from '../../context/SessionContext';
import { createSession, requestSignInCode } from '../../services/api/auth';
import { useApiMutation } from '../useApiMutation';
import { useDeviceValue } from '../useStoredValue';

const PENDING_CODE_RECORD = { name: 'pendingSignInCode', version: 1 };

/**
 * Returns `[pendingCode, setPendingCode]`. `pendingCode` is `{ email, linkToken, resendAt,
 * expiresAt }` or null. It is stored, since the app can be killed while its user reads the mail.
 */
export function usePendingCode() {
  return useDeviceValue(PENDING_CODE_RECORD);
}

/** Resolves with the seconds until a resend. A code that was sent moments ago counts as sent. */
async function ensureCodeSent(client, { email }) {
  try {
    await requestSignInCode(client, { email });
    return SIGN_IN_CODE_RESEND_SECONDS;
  } catch (error) {
    if (error.code !== 'code_recently_sent') throw error;
    return error.details.retryAfterSeconds;
  }
}

/** Returns the mutation that takes `{ email, linkToken? }` and sets the pending code. */
export function useRequestCode() {
  const [, setPendingCode] = usePendingCode();
  return useApiMutation({
    request: ensureCodeSent,
    onSuccess: (resendSeconds, { email, linkToken }) =>
      setPendingCode({
        email,
        linkToken,
        resendAt: Date.now() + resendSeconds * 1000,
        expiresAt: Date.now() + SIGN_IN_CODE_LIFETIME_MS,
      }),
  });
}

/** Returns the mutation that trades credentials for a session, and signs in with it. */
export function useCreateSession(options) {
  const { signIn } = useSession();
  const [, setPendingCode] = usePendingCode();
  return useApiMutation({
    ...options,
    request: createSession,
    async onSuccess(session) {
      await signIn(session);
      await setPendingCode(null);
    },
  });
}
