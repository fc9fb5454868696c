ALTER TABLE users ADD COLUMN search_text text NOT NULL GENERATED ALWAYS AS (
  search_name || ' ' || coalesce(phone, '')
) STORED;

-- line and city as folded by foldSearchText.
ALTER TABLE addresses ADD COLUMN search_text text NOT NULL;

CREATE TABLE requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number integer NOT NULL GENERATED ALWAYS AS IDENTITY (START WITH 1001),
  user_id uuid NOT NULL REFERENCES users,
  -- The staff member who took a phoned-in request.
  taken_by uuid REFERENCES users,
  client_id uuid,
  type text NOT NULL CHECK (type IN ('intervention', 'quote')),
  area text NOT NULL CHECK (
    area IN ('electrical', 'emergency_electrical', 'climate', 'boiler_plumbing', 'photovoltaic')
  ),
  site_type text NOT NULL CHECK (site_type IN ('residential', 'industrial')),
  title text NOT NULL,
  description text NOT NULL,
  is_urgent boolean NOT NULL DEFAULT false,
  address_id uuid REFERENCES addresses ON DELETE SET NULL,
  -- A copy of the address, so that editing or deleting it changes no history.
  address_label text,
  address_line text,
  city text,
  access_notes text,
  lat double precision,
  lng double precision,
  preferred_windows jsonb NOT NULL DEFAULT '[]',
  -- The title and address as folded by foldSearchText.
  search_text text NOT NULL,
  -- A copy of users.search_text, so that one index serves a search across name and street.
  customer_search_text text NOT NULL,
  status text NOT NULL DEFAULT 'submitted' CHECK (
    status IN ('submitted', 'quoted', 'scheduled', 'in_progress', 'completed', 'cancelled', 'declined')
  ),
  -- Lists are sorted by (priority, number), descending.
  priority smallint NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN status IN ('completed', 'cancelled', 'declined') THEN 0
      WHEN area = 'emergency_electrical' THEN 2
      WHEN is_urgent THEN 1
      ELSE 0
    END
  ) STORED,
  has_open_offer boolean NOT NULL DEFAULT false,
  seen_by uuid REFERENCES users,
  -- These four are derived after every change, so that lists read one table.
  next_step text NOT NULL,
  next_step_expires_at timestamptz(3),
  quote_amount_cents bigint,
  visit_start timestamptz(3),
  -- True on a completed job whose customer's data was removed.
  is_erased boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  CHECK (is_erased OR char_length(title) BETWEEN 3 AND 80),
  CHECK (is_erased OR char_length(description) BETWEEN 10 AND 2000),
  CHECK (is_erased OR address_line IS NOT NULL OR lat IS NOT NULL),
  CHECK (area <> 'emergency_electrical' OR type = 'intervention')
);
CREATE UNIQUE INDEX requests_client_id ON requests (coalesce(taken_by, user_id), client_id)
  WHERE client_id IS NOT NULL;
CREATE INDEX requests_address ON requests (address_id);
CREATE INDEX requests_user ON requests (user_id, priority, number);
CREATE INDEX requests_all ON requests (priority, number);
CREATE INDEX requests_open ON requests (priority, number) WHERE next_step <> 'none';
CREATE INDEX requests_step_expiry ON requests (next_step_expires_at)
  WHERE next_step_expires_at IS NOT NULL;
CREATE INDEX requests_status_area ON requests (status, area, priority, number);

CREATE FUNCTION get_search_document(number integer, search_text text, customer_search_text text)
RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN '#' || number::text || ' ' || search_text || ' ' || customer_search_text;

-- Every search reads the pending list, so it is kept at 256 kB instead of 4 MB.
CREATE INDEX requests_search ON requests
  USING gin (get_search_document(number, search_text, customer_search_text) gin_trgm_ops)
  WITH (gin_pending_list_limit = 256);

CREATE FUNCTION copy_customer_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE requests SET customer_search_text = NEW.search_text WHERE user_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER users_search_text AFTER UPDATE ON users FOR EACH ROW
  WHEN (OLD.search_text <> NEW.search_text) EXECUTE FUNCTION copy_customer_search_text();

-- The history after submission; the first entry is derived from the request itself.
CREATE TABLE request_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  request_id uuid NOT NULL REFERENCES requests ON DELETE CASCADE,
  actor_id uuid NOT NULL REFERENCES users,
  client_id uuid,
  kind text NOT NULL,
  reason text NOT NULL CHECK (char_length(reason) <= 500),
  details jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX request_events_request ON request_events (request_id, position);
CREATE UNIQUE INDEX request_events_client_id ON request_events (actor_id, client_id);

CREATE TABLE request_notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  request_id uuid NOT NULL REFERENCES requests ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users,
  client_id uuid,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 2000),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (author_id, client_id)
);
CREATE INDEX request_notes_request ON request_notes (request_id);
