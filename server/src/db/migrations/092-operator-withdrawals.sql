-- In every console function an id is "anycompatible", so that it can be a literal, text or a uuid.

CREATE INDEX users_iban ON users (iban) WHERE iban IS NOT NULL;

CREATE VIEW operator.pending_withdrawals AS
SELECT withdrawal.id, withdrawal.reference, withdrawal.created_at,
  convert_to_ron(withdrawal.amount_bani) AS amount_ron,
  withdrawal.iban,
  escape_formulas(holder.name) AS holder_name,
  array_remove(ARRAY[
    CASE WHEN
      EXISTS (
        SELECT FROM withdrawals AS other
        WHERE other.iban = withdrawal.iban AND other.user_id <> users.id
      ) OR EXISTS (
        SELECT FROM users AS other WHERE other.iban = withdrawal.iban AND other.id <> users.id
      ) THEN 'shared_iban' END,
    CASE WHEN
      (
        SELECT sum(amount_bani) FROM withdrawals AS earlier
        WHERE earlier.user_id = users.id AND earlier.status <> 'rejected'
          AND earlier.sequence <= withdrawal.sequence
      ) > (
        SELECT coalesce(sum(amount_bani), 0) FROM transactions
        WHERE user_id = users.id AND type = 'payout_recycler' AND amount_bani > 0
      ) THEN 'exceeds_earnings' END,
    CASE WHEN
      EXISTS (
        SELECT FROM deposits
        WHERE user_id = users.id AND (chargeback_status IS NOT NULL OR reversed_at IS NOT NULL)
      ) THEN 'chargeback' END,
    CASE WHEN users.suspended_at IS NOT NULL THEN 'suspended' END,
    CASE WHEN holder.name IS NULL THEN 'no_holder_name' END
  ], NULL) AS flags,
  withdrawal.batch_number, batch.taken_by,
  withdrawal.user_id, escape_formulas(users.email) AS email, users.language
FROM withdrawals AS withdrawal
JOIN users ON users.id = withdrawal.user_id
LEFT JOIN withdrawal_batches AS batch ON batch.number = withdrawal.batch_number
CROSS JOIN LATERAL (
  SELECT coalesce(withdrawal.holder_name, users.holder_name, nullif(users.display_name, '')) AS name
) AS holder
WHERE withdrawal.status = 'pending'
  AND NOT EXISTS (
    SELECT FROM operator_decisions WHERE withdrawal_id = withdrawal.id AND applied_at IS NULL
  )
ORDER BY withdrawal.sequence;

-- Locks a withdrawal, and raises an error unless this operator may decide it now.
CREATE FUNCTION lock_undecided_withdrawal(target_id uuid) RETURNS withdrawals
LANGUAGE plpgsql AS $$
DECLARE
  withdrawal withdrawals;
  decision operator_decisions;
  batch withdrawal_batches;
BEGIN
  SELECT * INTO withdrawal FROM withdrawals WHERE id = target_id FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'No withdrawal has the id %', target_id;
  END IF;

  SELECT * INTO decision FROM operator_decisions WHERE withdrawal_id = target_id;
  IF FOUND THEN
    RAISE EXCEPTION 'Withdrawal % was already % by %',
      withdrawal.reference, decision.withdrawal_status, decision.decided_by;
  END IF;

  SELECT * INTO batch FROM withdrawal_batches WHERE number = withdrawal.batch_number;
  IF batch.taken_by <> session_user THEN
    RAISE EXCEPTION 'Withdrawal % is in batch %, taken by %',
      withdrawal.reference, batch.number, batch.taken_by;
  END IF;
  RETURN withdrawal;
END
$$;

CREATE FUNCTION operator.pay_withdrawal(id anycompatible, bank_reference text) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  withdrawal withdrawals := lock_undecided_withdrawal(id::uuid);
BEGIN
  INSERT INTO operator_decisions (kind, withdrawal_id, user_id, bank_reference)
  VALUES (
    'pay_withdrawal', withdrawal.id, withdrawal.user_id,
    require_text(bank_reference, 'bank_reference')
  );
  RETURN format('%s: %s RON paid', withdrawal.reference, convert_to_ron(withdrawal.amount_bani));
END
$$;

-- The user reads the reason.
CREATE FUNCTION operator.reject_withdrawal(id anycompatible, reason text) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  withdrawal withdrawals := lock_undecided_withdrawal(id::uuid);
BEGIN
  INSERT INTO operator_decisions (kind, withdrawal_id, user_id, note)
  VALUES ('reject_withdrawal', withdrawal.id, withdrawal.user_id, require_text(reason, 'reason'));
  RETURN format(
    '%s: rejected, %s RON goes back to the wallet',
    withdrawal.reference, convert_to_ron(withdrawal.amount_bani + withdrawal.fee_bani)
  );
END
$$;

-- Takes the listed withdrawals or, with no list, the oldest 1,000 that have no flag. Returns the
-- batch's number, or null when nothing was free to take.
CREATE FUNCTION operator.take_batch(withdrawal_ids anycompatiblearray DEFAULT NULL::text[])
RETURNS integer
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  locked_ids uuid[];
  free_ids uuid[];
  new_number integer;
BEGIN
  locked_ids := ARRAY(
    SELECT id FROM withdrawals
    WHERE id IN (
      SELECT id FROM operator.pending_withdrawals
      WHERE batch_number IS NULL
        AND CASE WHEN withdrawal_ids IS NULL THEN flags = '{}'
          ELSE id = ANY(withdrawal_ids::uuid[]) END
      LIMIT 1000
    )
    FOR NO KEY UPDATE SKIP LOCKED
  );
  -- This second statement sees what other operators committed before the locks were granted.
  free_ids := ARRAY(
    SELECT id FROM operator.pending_withdrawals WHERE id = ANY(locked_ids) AND batch_number IS NULL
  );
  IF NOT free_ids @> withdrawal_ids::uuid[] THEN
    RAISE EXCEPTION 'withdrawal_ids holds a withdrawal that is unknown, decided or in a batch';
  END IF;
  IF free_ids = '{}' THEN
    RETURN NULL;
  END IF;

  INSERT INTO withdrawal_batches DEFAULT VALUES RETURNING number INTO new_number;
  UPDATE withdrawals SET batch_number = new_number WHERE id = ANY(free_ids);
  RETURN new_number;
END
$$;

CREATE FUNCTION assert_own_batch(batch_number integer) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  batch withdrawal_batches;
BEGIN
  SELECT * INTO batch FROM withdrawal_batches WHERE number = batch_number;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'No batch has the number %', batch_number;
  END IF;
  IF batch.taken_by <> session_user THEN
    RAISE EXCEPTION 'Batch % was taken by %', batch_number, batch.taken_by;
  END IF;
END
$$;

-- The transfers that are still to be made. A paid or rejected withdrawal is never exported again.
CREATE FUNCTION operator.export_batch(number integer)
RETURNS TABLE (reference text, holder_name text, iban text, amount numeric, currency text)
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT assert_own_batch(number);
  SELECT reference, holder_name, iban, amount_ron, 'RON'
  FROM operator.pending_withdrawals WHERE batch_number = number;
$$;

CREATE FUNCTION operator.pay_batch(number integer, bank_reference text) RETURNS SETOF text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM assert_own_batch(number);
  RETURN QUERY
    SELECT operator.pay_withdrawal(id, bank_reference)
    FROM operator.pending_withdrawals WHERE batch_number = number;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'Batch % has no withdrawal left to pay', number;
  END IF;
END
$$;

-- Any operator can free the undecided withdrawals of a batch, such as an absent colleague's.
CREATE FUNCTION operator.release_batch(number integer, reason text) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  released_count integer;
  summary text;
BEGIN
  UPDATE withdrawals SET batch_number = NULL
  WHERE batch_number = number
    AND NOT EXISTS (SELECT FROM operator_decisions WHERE withdrawal_id = withdrawals.id);
  GET DIAGNOSTICS released_count = ROW_COUNT;
  IF released_count = 0 THEN
    RAISE EXCEPTION 'Batch % has no withdrawal left to release', number;
  END IF;

  summary := format('withdrawals released: %s', released_count);
  INSERT INTO operator_decisions (kind, batch_number, note, applied_at, outcome)
  VALUES ('release_batch', number, require_text(reason, 'reason'), now(), summary);
  RETURN summary;
END
$$;

CREATE VIEW operator.open_batches AS
SELECT batch.number, batch.taken_by, batch.taken_at,
  count(*) AS withdrawal_count, sum(amount_ron) AS total_ron
FROM operator.pending_withdrawals JOIN withdrawal_batches AS batch ON batch.number = batch_number
GROUP BY batch.number
ORDER BY batch.number;
