-- A text or mail that is still to be sent. Its wording is derived when it is due.
CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL,
  -- A technician's notice outlives the request of a deleted customer, so it keeps the number.
  request_id uuid REFERENCES requests ON DELETE SET NULL,
  request_number integer,
  thread_id uuid UNIQUE REFERENCES threads ON DELETE CASCADE,
  -- The recipient. NULL means the current customer of the request or thread.
  staff_id uuid REFERENCES users ON DELETE CASCADE,
  -- NULL leaves the choice to the delivery policy.
  channel text CHECK (channel IN ('sms', 'email')),
  -- The visit's start before it was moved or cancelled.
  previous_start timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  -- An attempt moves this forward first, which leases the notice to one worker.
  due_at timestamptz(3) NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  first_failed_at timestamptz(3),
  failed_channel text CHECK (failed_channel IN ('sms', 'email')),
  error_code text,
  is_abandoned boolean NOT NULL DEFAULT false
);
CREATE INDEX notices_due ON notices (due_at);
CREATE INDEX notices_request ON notices (request_id);

-- Each customer's latest alarm. The row's lock makes concurrent emergencies raise one.
CREATE TABLE emergency_alarms (
  customer_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  raised_at timestamptz(3) NOT NULL
);

-- The last message that a notice to the customer has covered.
ALTER TABLE threads ADD COLUMN notified_sequence integer NOT NULL DEFAULT 0;
CREATE INDEX threads_unnotified ON threads (id)
  WHERE customer_unread_count > 0 AND notified_sequence < last_sequence;
