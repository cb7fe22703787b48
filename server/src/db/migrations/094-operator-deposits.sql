-- A failed deposit needs no decision. It is listed for a day, as a sign of a wrong setting.
-- One with a charge to refund is listed for a week, even if it was closed.
CREATE VIEW operator.stuck_deposits AS
SELECT deposit.id, deposit.created_at, convert_to_ron(deposit.amount_bani) AS amount_ron,
  deposit.status, coalesce(deposit.problem, 'no_final_answer') AS problem,
  deposit.gateway_status, deposit.looked_up_at,
  deposit.user_id, escape_formulas(users.email) AS email
FROM deposits AS deposit JOIN users ON users.id = deposit.user_id
WHERE (deposit.problem = 'charged_after_failure' AND deposit.looked_up_at > now() - interval '7 days')
  OR (
    (
      (deposit.status = 'pending' AND deposit.created_at < now() - interval '15 minutes')
      OR (deposit.problem IS NOT NULL AND deposit.status IN ('pending', 'done'))
      OR (deposit.problem IS NOT NULL AND deposit.status = 'failed'
        AND deposit.created_at > now() - interval '1 day')
    )
    AND NOT EXISTS (SELECT FROM operator_decisions WHERE deposit_id = deposit.id)
  )
ORDER BY deposit.created_at;

CREATE VIEW operator.charged_back_deposits AS
SELECT deposit.id, deposit.created_at, convert_to_ron(deposit.amount_bani) AS amount_ron,
  convert_to_ron(coalesce(deposit.chargeback_bani, deposit.amount_bani)) AS charged_back_ron,
  deposit.chargeback_status,
  convert_to_ron(users.balance_bani - users.reserved_bani) AS available_ron,
  deposit.user_id, escape_formulas(users.email) AS email
FROM deposits AS deposit JOIN users ON users.id = deposit.user_id
WHERE deposit.chargeback_status NOT IN ('dispute_won', 'dispute_cancelled')
  AND NOT EXISTS (
    SELECT FROM operator_decisions WHERE deposit_id = deposit.id AND kind = 'reverse_deposit'
  )
ORDER BY deposit.created_at;

CREATE VIEW operator.reversed_deposits AS
SELECT id, reversed_at, convert_to_ron(amount_bani) AS amount_ron,
  convert_to_ron(reversed_bani) AS reversed_ron, convert_to_ron(loss_bani) AS loss_ron, user_id
FROM deposits
WHERE reversed_at IS NOT NULL
ORDER BY reversed_at DESC;

-- Locks a deposit, and raises an error unless it has expected_status and no decision of this kind.
CREATE FUNCTION lock_undecided_deposit(target_id text, expected_status text, decision_kind text)
RETURNS deposits LANGUAGE plpgsql AS $$
DECLARE
  deposit deposits;
  decision operator_decisions;
BEGIN
  SELECT * INTO deposit FROM deposits WHERE id = target_id FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'No deposit has the id %', target_id;
  END IF;

  SELECT * INTO decision FROM operator_decisions
  WHERE deposit_id = target_id AND kind = decision_kind;
  IF FOUND THEN
    RAISE EXCEPTION 'Deposit % was already decided by %', target_id, decision.decided_by;
  END IF;
  IF deposit.status <> expected_status THEN
    RAISE EXCEPTION 'Deposit % is %, not %', target_id, deposit.status, expected_status;
  END IF;
  RETURN deposit;
END
$$;

CREATE FUNCTION operator.reverse_deposit(id text, reason text) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  deposit deposits := lock_undecided_deposit(id, 'done', 'reverse_deposit');
BEGIN
  IF deposit.chargeback_status IN ('dispute_won', 'dispute_cancelled') THEN
    RAISE EXCEPTION 'Deposit % was not charged back: its chargeback_status is %',
      id, deposit.chargeback_status;
  END IF;

  INSERT INTO operator_decisions (kind, deposit_id, user_id, note)
  VALUES ('reverse_deposit', deposit.id, deposit.user_id, require_text(reason, 'reason'));
  RETURN format(
    'reversal of %s RON recorded',
    convert_to_ron(coalesce(deposit.chargeback_bani, deposit.amount_bani))
  );
END
$$;

-- Ends a pending deposit that can never be credited, once its money is refunded at the gateway.
CREATE FUNCTION operator.close_deposit(id text, reason text) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  deposit deposits := lock_undecided_deposit(id, 'pending', 'close_deposit');
BEGIN
  IF coalesce(deposit.problem, '') NOT IN ('mismatched', 'not_found') THEN
    RAISE EXCEPTION 'The gateway can still charge deposit %: end the payment there', id;
  END IF;

  INSERT INTO operator_decisions (kind, deposit_id, user_id, note)
  VALUES ('close_deposit', deposit.id, deposit.user_id, require_text(reason, 'reason'));
  RETURN 'closed with nothing credited';
END
$$;
