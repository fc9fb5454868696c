-- Both extensions are trusted, so the database's owner needs no superuser rights.
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- A deleted account stays as a row without personal data, so that kept jobs still refer to it.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text UNIQUE CHECK (phone ~ '^\+[1-9][0-9]{5,14}$'),
  full_name text NOT NULL DEFAULT '' CHECK (char_length(full_name) <= 80),
  display_name text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN deleted_at IS NOT NULL AND full_name = '' THEN 'Deleted user' ELSE full_name END
  ) STORED,
  -- full_name as folded by foldSearchText.
  search_name text NOT NULL DEFAULT '',
  email text CHECK (char_length(email) <= 254),
  is_email_confirmed boolean NOT NULL DEFAULT false,
  role text NOT NULL DEFAULT 'customer' CHECK (role IN ('customer', 'staff')),
  is_owner boolean NOT NULL DEFAULT false,
  is_new boolean NOT NULL DEFAULT true,
  has_signed_in boolean NOT NULL DEFAULT false,
  push_enabled boolean NOT NULL DEFAULT true,
  language text NOT NULL DEFAULT 'en',
  trades text[] NOT NULL DEFAULT '{}',
  weekly_hours jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  CHECK ((phone IS NULL) = (deleted_at IS NOT NULL)),
  CHECK (role = 'staff' OR NOT is_owner),
  CHECK (email IS NOT NULL OR NOT is_email_confirmed)
);
CREATE INDEX users_staff ON users (created_at) WHERE role = 'staff' AND deleted_at IS NULL;

CREATE TABLE firm (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  name text NOT NULL,
  address text NOT NULL DEFAULT '',
  tax_number text NOT NULL DEFAULT '',
  support_phone text NOT NULL,
  emergency_phone text NOT NULL,
  public_emergency_number text NOT NULL,
  country text NOT NULL CHECK (char_length(country) = 2),
  time_zone text NOT NULL,
  currency text NOT NULL CHECK (char_length(currency) = 3),
  vat_basis_points integer NOT NULL CHECK (vat_basis_points BETWEEN 0 AND 10000),
  -- NULL means that the owners are on call.
  on_call_user_id uuid REFERENCES users
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_token_hash bytea NOT NULL UNIQUE,
  -- Accepted until its successor is used, so that a lost refresh reply can be retried.
  previous_refresh_token_hash bytea UNIQUE,
  device_name text NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3) NOT NULL,
  end_reason text CHECK (end_reason IN ('session_revoked', 'account_deleted'))
);
CREATE INDEX sessions_user ON sessions (user_id);

-- One row for each sign-in number or e-mail confirmation. key and code_hash are keyed hashes.
CREATE TABLE one_time_codes (
  key bytea PRIMARY KEY,
  code_hash bytea,
  expires_at timestamptz(3),
  resend_at timestamptz(3) NOT NULL,
  wrong_attempt_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz(3),
  CHECK ((code_hash IS NULL) = (expires_at IS NULL))
);

-- Fixed-window counts of sent codes. key is a keyed hash.
CREATE TABLE send_counters (
  key bytea PRIMARY KEY,
  send_count integer NOT NULL CHECK (send_count >= 0),
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE addresses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid,
  label text NOT NULL CHECK (char_length(label) BETWEEN 1 AND 40),
  line text NOT NULL CHECK (char_length(line) BETWEEN 3 AND 160),
  city text NOT NULL CHECK (char_length(city) BETWEEN 1 AND 80),
  access_notes text NOT NULL DEFAULT '' CHECK (char_length(access_notes) <= 300),
  lat double precision,
  lng double precision,
  is_default boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, client_id)
);
CREATE UNIQUE INDEX addresses_one_default ON addresses (user_id) WHERE is_default;

-- Deleted customers in commit order, so that a staff device can resume where it stopped.
CREATE TABLE erasures (
  position bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  customer_id uuid NOT NULL UNIQUE REFERENCES users
);
