-- The idempotency key of the call that made the user a staff member.
ALTER TABLE users ADD COLUMN staff_client_id uuid;

CREATE TABLE time_off (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  technician_id uuid NOT NULL REFERENCES users,
  client_id uuid,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL CHECK (end_at > start_at),
  UNIQUE (technician_id, client_id)
);
CREATE INDEX time_off_end ON time_off (end_at);

-- A slot reserves nothing, so one time can be offered on several requests.
CREATE TABLE slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  request_id uuid NOT NULL REFERENCES requests ON DELETE CASCADE,
  technician_id uuid NOT NULL REFERENCES users,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL CHECK (end_at > start_at),
  is_replaced boolean NOT NULL DEFAULT false,
  is_declined boolean NOT NULL DEFAULT false
);
CREATE INDEX slots_request ON slots (request_id);
CREATE INDEX slots_start ON slots (start_at);

CREATE TABLE appointments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  request_id uuid NOT NULL REFERENCES requests ON DELETE CASCADE,
  slot_id uuid REFERENCES slots ON DELETE SET NULL,
  technician_id uuid NOT NULL REFERENCES users,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL CHECK (end_at > start_at),
  status text NOT NULL DEFAULT 'confirmed' CHECK (status IN ('confirmed', 'cancelled', 'done')),
  stage text NOT NULL DEFAULT 'planned' CHECK (stage IN ('planned', 'on_way', 'started', 'ended')),
  estimated_arrival timestamptz(3),
  outcome text CHECK (outcome IN ('done', 'return_needed', 'quote_to_follow')),
  cancel_cause text CHECK (cancel_cause IN ('customer', 'staff', 'no_access')),
  is_change_requested boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  CONSTRAINT appointments_no_overlap EXCLUDE USING gist (
    technician_id WITH =, tstzrange(start_at, end_at) WITH &&
  ) WHERE (status = 'confirmed')
);
CREATE INDEX appointments_request ON appointments (request_id, position);
CREATE INDEX appointments_slot ON appointments (slot_id) WHERE slot_id IS NOT NULL;
CREATE INDEX appointments_start ON appointments (start_at, id);
CREATE INDEX appointments_upcoming ON appointments (start_at, id) WHERE status = 'confirmed';
CREATE INDEX appointments_technician ON appointments (technician_id, start_at, id);
CREATE UNIQUE INDEX appointments_one_confirmed ON appointments (request_id)
  WHERE status = 'confirmed';

CREATE TABLE work_reports (
  appointment_id uuid PRIMARY KEY REFERENCES appointments ON DELETE CASCADE,
  work_done text NOT NULL CHECK (char_length(work_done) <= 2000),
  parts text NOT NULL CHECK (char_length(parts) <= 2000),
  signature jsonb,
  created_at timestamptz(3) NOT NULL
);

-- The visit of for_request_id does not count, because a new time replaces it.
CREATE FUNCTION is_technician_free(
  for_technician_id uuid, period tstzrange, for_request_id uuid
) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM users WHERE id = for_technician_id AND deleted_at IS NULL)
    AND NOT EXISTS (
      SELECT FROM appointments
      WHERE technician_id = for_technician_id AND tstzrange(start_at, end_at) && period
        AND status = 'confirmed' AND request_id <> for_request_id
    )
    AND NOT EXISTS (
      SELECT FROM time_off
      WHERE technician_id = for_technician_id AND start_at < upper(period) AND end_at > lower(period)
    );
END
$$;

-- Availability is derived, so a freed time can be booked again with no bookkeeping.
CREATE VIEW offered_slots AS
SELECT id, request_id, technician_id, start_at, end_at,
  NOT is_technician_free(technician_id, tstzrange(start_at, end_at), request_id)
    OR EXISTS (SELECT FROM appointments WHERE slot_id = slots.id AND status <> 'cancelled')
    AS is_taken
FROM slots
WHERE NOT is_replaced;
