CREATE TABLE time_off (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  technician_id uuid NOT NULL REFERENCES users,
  client_id uuid,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL CHECK (end_at > start_at),
  UNIQUE (technician_id, client_id)
);

-- A slot reserves nothing, so one time can be offered on several requests.
CREATE TABLE slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  request_id uuid NOT NULL REFERENCES requests ON DELETE CASCADE,
  technician_id uuid NOT NULL REFERENCES users,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL CHECK (end_at > start_at),
  is_replaced boolean NOT NULL DEFAULT false
);
CREATE INDEX slots_request ON slots (request_id);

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
CREATE INDEX appointments_slot ON appointments (slot_id);
CREATE UNIQUE INDEX appointments_one_confirmed ON appointments (request_id)
  WHERE status = 'confirmed';

CREATE TABLE work_reports (
  appointment_id uuid PRIMARY KEY REFERENCES appointments ON DELETE CASCADE,
  work_done text NOT NULL CHECK (char_length(work_done) <= 2000),
  parts text NOT NULL CHECK (char_length(parts) <= 2000),
  signature jsonb,
  created_at timestamptz(3) NOT NULL
);

-- Availability is derived, so a freed time can be booked again with no bookkeeping.
CREATE VIEW offered_slots AS
SELECT slot.id, slot.request_id, slot.technician_id, slot.start_at, slot.end_at,
  technician.display_name AS technician_name,
  technician.deleted_at IS NOT NULL
  OR EXISTS (
    SELECT FROM appointments appointment
    WHERE appointment.technician_id = slot.technician_id AND appointment.status = 'confirmed'
      AND tstzrange(appointment.start_at, appointment.end_at) && tstzrange(slot.start_at, slot.end_at)
  )
  OR EXISTS (
    SELECT FROM time_off
    WHERE time_off.technician_id = slot.technician_id
      AND time_off.start_at < slot.end_at AND time_off.end_at > slot.start_at
  ) AS is_taken
FROM slots slot
JOIN users technician ON technician.id = slot.technician_id
WHERE NOT slot.is_replaced;
