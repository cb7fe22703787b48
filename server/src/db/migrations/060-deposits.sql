-- A row is saved before the gateway is called. It holds no wallet token and no card data.
CREATE TABLE deposits (
  -- Also the gateway's payment_id, which makes the charge idempotent.
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  amount_bani integer NOT NULL CHECK (amount_bani > 0),
  fee_bani integer NOT NULL CHECK (fee_bani BETWEEN 0 AND amount_bani),
  wallet_kind text NOT NULL CHECK (wallet_kind IN ('apple_pay', 'google_pay')),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'done', 'failed')),
  failure_reason text
    CHECK (failure_reason IN ('declined', 'not_completed', 'unavailable', 'closed')),
  -- The payment's last status at the gateway. Null until the gateway has shown the payment.
  gateway_status text,
  -- The 3-D Secure page, while the bank waits for the user.
  action_url text,
  -- Why an operator must look at this deposit.
  problem text,
  chargeback_status text,
  chargeback_bani integer CHECK (chargeback_bani BETWEEN 1 AND amount_bani),
  -- A reversal splits the charged-back amount into what the books took back and what was lost.
  reversed_bani integer NOT NULL DEFAULT 0 CHECK (reversed_bani >= 0),
  loss_bani integer NOT NULL DEFAULT 0 CHECK (loss_bani >= 0),
  created_at timestamptz NOT NULL,
  -- When the request that sent the charge stopped waiting for the gateway.
  submitted_at timestamptz,
  -- Whether the gateway refused the charge request, which is then no longer in flight.
  charge_refused boolean NOT NULL DEFAULT false,
  looked_up_at timestamptz,
  next_lookup_at timestamptz,
  ended_at timestamptz,
  reversed_at timestamptz,
  CONSTRAINT deposits_end_matches_status CHECK ((ended_at IS NULL) = (status = 'pending')),
  CONSTRAINT deposits_reason_matches_status
    CHECK ((failure_reason IS NOT NULL) = (status = 'failed')),
  CONSTRAINT deposits_pending_has_lookup CHECK (status <> 'pending' OR next_lookup_at IS NOT NULL),
  CONSTRAINT deposits_reversal_within_amount CHECK (reversed_bani + loss_bani <= amount_bani)
);
CREATE INDEX deposits_user ON deposits (user_id, status);
CREATE INDEX deposits_due ON deposits (next_lookup_at) WHERE next_lookup_at IS NOT NULL;
CREATE INDEX deposits_pending ON deposits (created_at) WHERE status = 'pending';
CREATE INDEX deposits_problem ON deposits (status, created_at) WHERE problem IS NOT NULL;
CREATE INDEX deposits_charged_back ON deposits (user_id)
  WHERE chargeback_status IS NOT NULL OR reversed_at IS NOT NULL;

ALTER TABLE ledger_events ADD FOREIGN KEY (deposit_id) REFERENCES deposits;
