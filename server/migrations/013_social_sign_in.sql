-- A provider's e-mail claim can change or be false, so only issuer and subject identify a person.
CREATE TABLE identities (
  issuer text,
  subject text,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (issuer, subject)
);
CREATE INDEX identities_user ON identities (user_id);

-- Stored here instead of in a cookie, because browsers omit Lax cookies from a form_post callback.
CREATE TABLE social_attempts (
  secret_hash text PRIMARY KEY,
  provider_id text NOT NULL,
  -- Null once the callback has used it.
  state text UNIQUE,
  nonce text NOT NULL,
  code_verifier text NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  -- A successful callback sets the remaining columns.
  return_code_hash text,
  issuer text,
  subject text,
  suggested_email text
);

-- Identities that the app has redeemed and that await an e-mail code.
CREATE TABLE unlinked_identities (
  link_token_hash text PRIMARY KEY,
  issuer text NOT NULL,
  subject text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
