-- The operator's console. It holds only views and functions, so a grant on it gives no table write.
CREATE SCHEMA operator;

-- The console's functions insert a row here, and the worker applies it.
CREATE TABLE operator_decisions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL,
  withdrawal_id uuid REFERENCES withdrawals,
  order_id uuid REFERENCES orders,
  deposit_id text REFERENCES deposits,
  report_id uuid,
  batch_number integer REFERENCES withdrawal_batches,
  -- The users concerned. Deleting either account erases the note.
  user_id uuid REFERENCES users,
  counterparty_id uuid REFERENCES users,
  bottle_count smallint,
  bank_reference text,
  note text,
  decided_by text NOT NULL DEFAULT session_user,
  decided_at timestamptz NOT NULL DEFAULT now(),
  applied_at timestamptz,
  outcome text,
  withdrawal_status text GENERATED ALWAYS AS (
    CASE kind WHEN 'pay_withdrawal' THEN 'paid' WHEN 'reject_withdrawal' THEN 'rejected' END
  ) STORED,
  CONSTRAINT operator_decisions_subject CHECK (
    CASE
      WHEN kind IN ('pay_withdrawal', 'reject_withdrawal') THEN withdrawal_id IS NOT NULL
      WHEN kind = 'resolve_dispute' THEN order_id IS NOT NULL AND bottle_count IS NOT NULL
      WHEN kind IN ('reverse_deposit', 'close_deposit') THEN deposit_id IS NOT NULL
      WHEN kind IN ('suspend_user', 'reinstate_user') THEN user_id IS NOT NULL
      WHEN kind = 'close_report' THEN report_id IS NOT NULL
      WHEN kind = 'release_batch' THEN batch_number IS NOT NULL
      ELSE false
    END
  ),
  UNIQUE (withdrawal_id, withdrawal_status)
);
CREATE UNIQUE INDEX operator_decisions_one_per_withdrawal ON operator_decisions (withdrawal_id)
  WHERE withdrawal_id IS NOT NULL;
CREATE UNIQUE INDEX operator_decisions_one_per_order ON operator_decisions (order_id)
  WHERE order_id IS NOT NULL;
CREATE UNIQUE INDEX operator_decisions_once_per_deposit ON operator_decisions (deposit_id, kind)
  WHERE deposit_id IS NOT NULL;
CREATE INDEX operator_decisions_unapplied ON operator_decisions (id) WHERE applied_at IS NULL;
CREATE INDEX operator_decisions_user ON operator_decisions (user_id);
CREATE INDEX operator_decisions_counterparty ON operator_decisions (counterparty_id)
  WHERE counterparty_id IS NOT NULL;

-- A withdrawal can take only the final status that a recorded decision names.
ALTER TABLE withdrawals
  ADD final_status text GENERATED ALWAYS AS (nullif(status, 'pending')) STORED,
  ADD CONSTRAINT withdrawals_end_needs_decision FOREIGN KEY (id, final_status)
    REFERENCES operator_decisions (withdrawal_id, withdrawal_status);

CREATE FUNCTION convert_to_ron(amount_bani numeric) RETURNS numeric
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT round(amount_bani / 100, 2)
$$;

-- Puts an apostrophe before whatever a spreadsheet would run as a formula. That includes text
-- after a separator, since a spreadsheet set to Romanian splits a CSV line at semicolons.
CREATE FUNCTION escape_formulas(user_text text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT regexp_replace(user_text, '((?:^|[;,\t\r\n])[\s"]*)([=+@-])', '\1''\2', 'g')
$$;

-- Returns the trimmed value, or raises an error that names the parameter.
CREATE FUNCTION require_text(value text, parameter_name text) RETURNS text
LANGUAGE plpgsql AS $$
BEGIN
  IF value IS NULL OR value !~ '\S' OR length(value) > 500 THEN
    RAISE EXCEPTION '% must have 1 to 500 characters', parameter_name;
  END IF;
  RETURN btrim(value);
END
$$;
