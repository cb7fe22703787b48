CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text,
  display_name text NOT NULL DEFAULT '',
  active_role text CHECK (active_role IN ('recycler', 'collector')),
  language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'ro')),
  iban text,
  holder_name text,
  order_mail_enabled boolean NOT NULL DEFAULT true,
  push_token text,
  balance_bani integer NOT NULL DEFAULT 0,
  reserved_bani integer NOT NULL DEFAULT 0,
  completed_pickup_count integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  rating_sum integer NOT NULL DEFAULT 0,
  -- Rises with every change that the user's poll must show.
  revision integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  suspended_at timestamptz,
  deleted_at timestamptz,
  CONSTRAINT users_reserved_within_balance CHECK (reserved_bani BETWEEN 0 AND balance_bani),
  CONSTRAINT users_email_until_deleted CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
) WITH (fillfactor = 85);

-- A partial index is no key, so clearing an address takes no lock that blocks foreign key checks.
CREATE UNIQUE INDEX users_email ON users (email) WHERE email IS NOT NULL;

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_last_used ON sessions (last_used_at);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users,
  key text NOT NULL,
  request_hash text NOT NULL,
  outcome jsonb,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX idempotency_keys_created ON idempotency_keys (created_at);

-- The layout that rate-limiter-flexible expects. Unlogged: a crash only resets the counters.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
