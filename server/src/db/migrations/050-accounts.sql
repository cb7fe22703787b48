CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_expiry ON sign_in_codes (expires_at);

-- The state of a provider sign-in between two of its requests.
CREATE TABLE one_time_tokens (
  token_hash text PRIMARY KEY,
  encrypted_payload text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX one_time_tokens_expiry ON one_time_tokens (expires_at);

CREATE TABLE identities (
  issuer text NOT NULL,
  subject text NOT NULL,
  provider text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  -- Kept only so that it can be revoked when the account is deleted.
  encrypted_refresh_token text,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (issuer, subject)
);
CREATE INDEX identities_user ON identities (user_id);

-- Refresh tokens of deleted accounts that their provider has not revoked yet.
CREATE TABLE token_revocations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider text NOT NULL,
  encrypted_refresh_token text NOT NULL,
  next_attempt_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX token_revocations_due ON token_revocations (next_attempt_at);

CREATE TABLE terms_acceptances (
  user_id uuid NOT NULL REFERENCES users,
  version text NOT NULL,
  accepted_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, version)
);
