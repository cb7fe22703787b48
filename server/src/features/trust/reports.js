import { REPORT_KINDS, RuleError } from '@naveta/rules';

import { lockCaller } from '../../users/locks.js';
import { listCollectorIds, resolveCounterparty } from './counterparty.js';

/** Records a report for the operator, under the latest claim that the two users shared, if any. */
export async function fileReport(context, { orderId, reporterId, reportedId, kind, details }) {
  const collectorIds = await listCollectorIds(context, orderId);
  const claimIndex = collectorIds.findLastIndex((id) => id === reporterId || id === reportedId);
  const report = await context.models.Report.create({
    orderId,
    claimNumber: claimIndex === -1 ? null : claimIndex + 1,
    reporterId,
    reportedId,
    kind,
    details,
    createdAt: context.clock.now(),
  });
  return report.id;
}

/** A report changes no state and notifies nobody. Returns `{ id, canBlock }`. */
export async function reportOrder(context, { orderId, userId, claimNumber, kind, details }) {
  const counterparty = await resolveCounterparty(context, { orderId, userId, claimNumber });
  const reporterRole = counterparty.role === 'collector' ? 'recycler' : 'collector';
  if (!REPORT_KINDS[reporterRole].includes(kind)) {
    throw new RuleError('invalid_field', { field: 'kind', details: { field: 'kind' } });
  }

  await lockCaller(context, userId);
  const id = await fileReport(context, {
    orderId,
    reporterId: userId,
    reportedId: counterparty.id,
    kind,
    details,
  });
  return { id, canBlock: counterparty.claimNumber !== null };
}
