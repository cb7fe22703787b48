import { selectRows } from '../../db/query.js';
import { applyReport, lookUpPayment } from './reconcile.js';

const BATCH_SIZE = 50;
/** How long after a lookup's timeout another process takes over from one that died. */
const LEASE_MARGIN_MS = 5000;

/** A lease, rather than a held lock, keeps a stalled gateway from occupying database connections. */
function createLookupJob({ name, filterSql, timeoutMs }) {
  const leaseBatchSql = `
    UPDATE deposits SET looked_up_at = $now, next_lookup_at = $leaseEnd
    WHERE id = ANY(ARRAY(
      SELECT id FROM deposits WHERE next_lookup_at <= $now AND ${filterSql}
      ORDER BY next_lookup_at LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
    ))
    RETURNING id, status, amount_bani AS "amountBani", gateway_status AS "gatewayStatus",
      charge_refused AS "chargeRefused", created_at AS "createdAt",
      looked_up_at AS "lookedUpAt", next_lookup_at AS "nextLookupAt"`;

  async function reconcileDeposit(context, deposit) {
    try {
      const report = await lookUpPayment(context, deposit, AbortSignal.timeout(timeoutMs));
      await applyReport(context, deposit, report);
    } catch (error) {
      context.logger.error({ error, depositId: deposit.id }, 'deposit lookup failed');
    }
  }

  async function runBatch(context) {
    if (!context.gateway) return false;
    const now = context.clock.now();
    const leaseEnd = new Date(now.getTime() + timeoutMs + LEASE_MARGIN_MS);
    const deposits = await selectRows(context, leaseBatchSql, { now, leaseEnd });
    await Promise.all(deposits.map((deposit) => reconcileDeposit(context, deposit)));
    return deposits.length > 0;
  }

  return { name, intervalMs: 1000, run: runBatch };
}

// First lookups have their own job and a short timeout, so that no backlog of older deposits
// delays one beyond 10 s.
export const depositJobs = [
  createLookupJob({
    name: 'look up new deposits',
    filterSql: 'looked_up_at IS NULL',
    timeoutMs: 3000,
  }),
  createLookupJob({
    name: 'look up deposits again',
    filterSql: 'looked_up_at IS NOT NULL',
    timeoutMs: 8000,
  }),
];
