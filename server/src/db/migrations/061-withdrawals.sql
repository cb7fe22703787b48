CREATE TABLE withdrawal_batches (
  number integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  taken_by text NOT NULL DEFAULT session_user,
  taken_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE withdrawals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY,
  -- Goes on the bank transfer, and so appears on the user's statement.
  reference text NOT NULL UNIQUE GENERATED ALWAYS AS (
    'NAV' || lpad(sequence::text, greatest(7, length(sequence::text)), '0')
  ) STORED,
  user_id uuid NOT NULL REFERENCES users,
  amount_bani integer NOT NULL CHECK (amount_bani > 0),
  fee_bani integer NOT NULL CHECK (fee_bani >= 0),
  -- Erased from a rejected withdrawal when its account is deleted.
  iban text CHECK (iban IS NOT NULL OR status = 'rejected'),
  holder_name text,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'paid', 'rejected')),
  rejection_reason text,
  batch_number integer REFERENCES withdrawal_batches,
  created_at timestamptz NOT NULL,
  ended_at timestamptz,
  CONSTRAINT withdrawals_end_matches_status CHECK ((ended_at IS NULL) = (status = 'pending'))
);
CREATE INDEX withdrawals_user ON withdrawals (user_id, status);
CREATE INDEX withdrawals_pending ON withdrawals (sequence) WHERE status = 'pending';
CREATE INDEX withdrawals_iban ON withdrawals (iban, user_id);
CREATE INDEX withdrawals_batch ON withdrawals (batch_number) WHERE batch_number IS NOT NULL;

ALTER TABLE ledger_events ADD FOREIGN KEY (withdrawal_id) REFERENCES withdrawals;

CREATE TRIGGER withdrawals_immutable
  BEFORE DELETE OR UPDATE OF id, user_id, amount_bani, fee_bani ON withdrawals
  EXECUTE FUNCTION reject_ledger_change();
CREATE TRIGGER withdrawals_final_status BEFORE UPDATE OF status ON withdrawals
  FOR EACH ROW WHEN (OLD.status <> 'pending') EXECUTE FUNCTION reject_ledger_change();
