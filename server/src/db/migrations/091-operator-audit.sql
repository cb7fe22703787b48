-- Recomputes the books from orders, deposits and withdrawals, and compares them with the ledger.
-- The rates (20 + 5 = 25 bani a bottle) are restated here so that the check does not depend on the
-- code that it checks. Each part reads its tables once, so the time grows linearly.
CREATE VIEW operator.ledger_audit AS
WITH user_checks AS (
  SELECT figure.*, users.id::text AS subject_id
  FROM users
  LEFT JOIN (
    SELECT user_id, sum(amount_bani) AS total_bani FROM transactions GROUP BY user_id
  ) AS ledger ON ledger.user_id = users.id
  LEFT JOIN (
    SELECT collector_id, sum(declared_count) * 25 AS total_bani
    FROM orders WHERE status IN ('claimed', 'picked_up', 'disputed') GROUP BY collector_id
  ) AS holds ON holds.collector_id = users.id
  CROSS JOIN LATERAL (VALUES
    ('user_available', ledger.total_bani, users.balance_bani - users.reserved_bani),
    ('user_reserved', holds.total_bani, users.reserved_bani)
  ) AS figure (check_name, expected_bani, actual_bani)
),
order_checks AS (
  SELECT figure.*, orders.id::text AS subject_id
  FROM orders
  LEFT JOIN (
    SELECT order_id,
      -sum(amount_bani) FILTER (WHERE type IN ('reserve', 'release', 'refund')) AS held_bani,
      sum(amount_bani) FILTER (WHERE type = 'payout_recycler' AND amount_bani > 0) AS earned_bani,
      -sum(amount_bani) FILTER (WHERE type = 'payout_recycler' AND amount_bani < 0) AS paid_bani,
      -sum(amount_bani) FILTER (WHERE type = 'platform_fee') AS fee_bani
    FROM transactions WHERE order_id IS NOT NULL GROUP BY order_id
  ) AS ledger ON ledger.order_id = orders.id
  CROSS JOIN LATERAL (VALUES
    ('order_hold',
      CASE WHEN orders.status IN ('claimed', 'picked_up', 'disputed') THEN declared_count * 25 END,
      ledger.held_bani),
    ('order_reward', final_count * 20, ledger.earned_bani),
    ('order_payment', final_count * 20, ledger.paid_bani),
    ('order_fee', final_count * 5, ledger.fee_bani)
  ) AS figure (check_name, expected_bani, actual_bani)
),
deposit_checks AS (
  SELECT figure.*, deposits.id AS subject_id
  FROM deposits
  LEFT JOIN (
    SELECT deposit_id,
      sum(amount_bani) FILTER (WHERE kind = 'deposit' AND type = 'deposit') AS credited_bani,
      -sum(amount_bani) FILTER (WHERE kind = 'deposit' AND type = 'deposit_fee') AS fee_bani,
      -sum(amount_bani) FILTER (WHERE kind = 'deposit_reversal' AND type = 'deposit')
        AS reversed_bani
    FROM transactions JOIN ledger_events ON ledger_events.id = transactions.event_id
    WHERE deposit_id IS NOT NULL AND type IN ('deposit', 'deposit_fee') GROUP BY deposit_id
  ) AS ledger ON ledger.deposit_id = deposits.id
  CROSS JOIN LATERAL (VALUES
    ('deposit_credit', CASE status WHEN 'done' THEN amount_bani END, ledger.credited_bani),
    ('deposit_fee', CASE status WHEN 'done' THEN deposits.fee_bani END, ledger.fee_bani),
    ('deposit_reversal', deposits.reversed_bani, ledger.reversed_bani)
  ) AS figure (check_name, expected_bani, actual_bani)
),
withdrawal_checks AS (
  SELECT figure.*, withdrawals.id::text AS subject_id
  FROM withdrawals
  LEFT JOIN (
    SELECT withdrawal_id,
      -sum(amount_bani) FILTER (WHERE type = 'withdrawal') AS debited_bani,
      -sum(amount_bani) FILTER (WHERE type = 'withdrawal_fee') AS charged_fee_bani,
      sum(amount_bani) FILTER (WHERE type = 'refund') AS refunded_bani,
      -sum(amount_bani) FILTER (WHERE status = 'pending') AS pending_bani,
      -sum(amount_bani) FILTER (WHERE status = 'failed') AS failed_bani
    FROM transactions JOIN ledger_events ON ledger_events.id = transactions.event_id
    WHERE withdrawal_id IS NOT NULL AND type IN ('withdrawal', 'withdrawal_fee', 'refund')
    GROUP BY withdrawal_id
  ) AS ledger ON ledger.withdrawal_id = withdrawals.id
  CROSS JOIN LATERAL (VALUES
    ('withdrawal_debit', amount_bani, ledger.debited_bani),
    ('withdrawal_fee', fee_bani, ledger.charged_fee_bani),
    ('withdrawal_refund',
      CASE status WHEN 'rejected' THEN amount_bani + fee_bani END, ledger.refunded_bani),
    ('withdrawal_pending_rows',
      CASE status WHEN 'pending' THEN amount_bani + fee_bani END, ledger.pending_bani),
    ('withdrawal_failed_rows',
      CASE status WHEN 'rejected' THEN amount_bani + fee_bani END, ledger.failed_bani)
  ) AS figure (check_name, expected_bani, actual_bani)
),
-- Confirmed deposits, less reversals, equal balances plus fees kept plus pending and paid withdrawals.
total_check AS (
  SELECT 'total' AS check_name,
    (SELECT sum(amount_bani - reversed_bani) FROM deposits WHERE status = 'done') AS expected_bani,
    (SELECT coalesce(sum(balance_bani), 0) FROM users)
      + (SELECT coalesce(-sum(amount_bani), 0) FROM transactions
         WHERE type IN ('deposit_fee', 'platform_fee', 'withdrawal_fee') AND status <> 'failed')
      + (SELECT coalesce(sum(amount_bani), 0) FROM withdrawals WHERE status <> 'rejected')
      AS actual_bani,
    NULL AS subject_id
)
SELECT check_name, subject_id,
  coalesce(expected_bani, 0) AS expected_bani, coalesce(actual_bani, 0) AS actual_bani
FROM (
  TABLE user_checks UNION ALL TABLE order_checks UNION ALL TABLE deposit_checks
  UNION ALL TABLE withdrawal_checks UNION ALL TABLE total_check
) AS checks
WHERE coalesce(expected_bani, 0) <> coalesce(actual_bani, 0);

CREATE INDEX transactions_fee_day
  ON transactions (((created_at AT TIME ZONE 'Europe/Bucharest')::date))
  WHERE type IN ('deposit_fee', 'platform_fee', 'withdrawal_fee');

CREATE VIEW operator.fees_by_day AS
SELECT (created_at AT TIME ZONE 'Europe/Bucharest')::date AS day,
  convert_to_ron(coalesce(-sum(amount_bani) FILTER (WHERE type = 'deposit_fee'), 0))
    AS deposit_fees_ron,
  convert_to_ron(coalesce(-sum(amount_bani) FILTER (WHERE type = 'platform_fee'), 0))
    AS platform_fees_ron,
  convert_to_ron(coalesce(-sum(amount_bani) FILTER (WHERE type = 'withdrawal_fee'), 0))
    AS withdrawal_fees_ron,
  convert_to_ron(-sum(amount_bani)) AS total_ron
FROM transactions
WHERE type IN ('deposit_fee', 'platform_fee', 'withdrawal_fee') AND status <> 'failed'
GROUP BY day
ORDER BY day DESC;

CREATE VIEW operator.decisions AS
SELECT id, decided_at, decided_by, kind,
  coalesce(
    withdrawal_id::text, order_id::text, deposit_id, report_id::text, batch_number::text,
    user_id::text
  ) AS subject_id,
  user_id, bottle_count, bank_reference, note, applied_at,
  coalesce(outcome, 'waiting for the server') AS outcome
FROM operator_decisions
ORDER BY id DESC;

CREATE INDEX users_deleted ON users (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE VIEW operator.deleted_account_remainders AS
SELECT id, deleted_at, convert_to_ron(balance_bani) AS remainder_ron
FROM users
WHERE deleted_at IS NOT NULL AND balance_bani > 0
ORDER BY deleted_at;

CREATE VIEW operator.stuck_mail AS
SELECT mail.id, mail.created_at, mail.kind, mail.user_id, escape_formulas(users.email) AS email,
  mail.attempt_count, mail.last_error, mail.next_attempt_at
FROM mail_outbox AS mail JOIN users ON users.id = mail.user_id
WHERE mail.sent_at IS NULL
  AND (mail.last_error IS NOT NULL OR mail.created_at < now() - interval '5 minutes')
ORDER BY mail.created_at;
