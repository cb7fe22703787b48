import { HOUR_MS, MINUTE_MS } from '@naveta/rules';

import { selectRows } from '../../db/query.js';
import { assertInTransaction } from '../../db/transactions.js';
import { sendMail } from './sendMail.js';

const BATCH_SIZE = 20;
/** If the process dies while it sends, another one takes the mail after this time. */
const LEASE_MS = MINUTE_MS;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;
const PERMANENT_FAILURE_BACKOFF_MS = 6 * HOUR_MS;

// A lease, rather than a held lock, keeps a slow mail server from occupying database connections.
const LEASE_BATCH_SQL = `
  UPDATE mail_outbox AS mail
  SET attempt_count = attempt_count + 1, next_attempt_at = $leaseEnd
  FROM users
  WHERE users.id = mail.user_id AND mail.id = ANY(ARRAY(
    SELECT id FROM mail_outbox WHERE sent_at IS NULL AND next_attempt_at <= $now
    ORDER BY next_attempt_at LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
  ))
  RETURNING mail.id, mail.kind, mail.params, mail.attempt_count AS "attemptCount",
    users.email AS "to", users.language`;

/** Queues mail in the current transaction, so that it leaves only if its event commits. */
export async function enqueueMail({ models, clock }, { userId, kind, params = {} }) {
  assertInTransaction('enqueueMail');
  const now = clock.now();
  await models.OutboxMail.create({ userId, kind, params, createdAt: now, nextAttemptAt: now });
}

function calculateBackoffMs(error, attemptCount) {
  const isRecipientRefused = error.command === 'RCPT TO' && error.responseCode >= 500;
  if (isRecipientRefused) return PERMANENT_FAILURE_BACKOFF_MS;
  return Math.min(1000 * 2 ** (attemptCount - 1), MAX_BACKOFF_MS);
}

/** Returns the changes to the outbox row. */
async function attemptDelivery(context, mail) {
  const { clock, logger, settings } = context;
  // A stable id lets a mailbox drop the copy that follows a crash between sending and recording.
  const messageId = `<${mail.id}@${new URL(settings.PUBLIC_URL).hostname}>`;
  try {
    await sendMail(context, { ...mail, messageId });
    return { sentAt: clock.now(), lastError: null };
  } catch (error) {
    logger.warn({ error, mailId: mail.id }, 'mail delivery failed');
    return {
      nextAttemptAt: new Date(clock.now().getTime() + calculateBackoffMs(error, mail.attemptCount)),
      lastError: [error.code ?? error.name, error.responseCode].filter(Boolean).join(' '),
    };
  }
}

export const deliverOutboxJob = {
  name: 'deliver mail',
  intervalMs: 1000,
  async run(context) {
    const now = context.clock.now();
    const leaseEnd = new Date(now.getTime() + LEASE_MS);
    const batch = await selectRows(context, LEASE_BATCH_SQL, { now, leaseEnd });
    const changes = await Promise.all(batch.map((mail) => attemptDelivery(context, mail)));
    for (const [index, { id }] of batch.entries()) {
      await context.models.OutboxMail.update(changes[index], { where: { id } });
    }
    return changes.some((change) => change.sentAt);
  },
};
