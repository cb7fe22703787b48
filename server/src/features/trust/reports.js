import { executeStatement } from '../../db/query.js';

export async function fileReport(context, { orderId, reporterId, reportedId, kind }) {
  await executeStatement(
    context,
    `INSERT INTO reports (order_id, reporter_id, reported_id, kind, created_at)
     VALUES ($orderId, $reporterId, $reportedId, $kind, $now)`,
    { orderId, reporterId, reportedId, kind, now: context.clock.now() },
  );
}
