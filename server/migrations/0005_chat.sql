CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL for the customer's general support thread.
  request_id uuid UNIQUE REFERENCES requests ON DELETE CASCADE,
  customer_id uuid NOT NULL REFERENCES users,
  last_sequence integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3),
  is_awaiting_reply boolean NOT NULL DEFAULT false,
  customer_read_sequence integer NOT NULL DEFAULT 0,
  customer_unread_count integer NOT NULL DEFAULT 0,
  staff_read_sequence integer NOT NULL DEFAULT 0,
  staff_unread_count integer NOT NULL DEFAULT 0,
  -- True once the customer is deleted; the thread then takes no messages.
  is_erased boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX threads_one_support ON threads (customer_id) WHERE request_id IS NULL;
CREATE INDEX threads_recent ON threads (last_message_at, id) WHERE last_message_at IS NOT NULL;
CREATE INDEX threads_customer ON threads (customer_id) WHERE last_message_at IS NOT NULL;
CREATE INDEX threads_needing_staff ON threads (last_message_at, id)
  WHERE is_awaiting_reply OR staff_unread_count > 0;

CREATE TABLE messages (
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  sequence integer NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sender_id uuid NOT NULL REFERENCES users,
  client_id uuid NOT NULL,
  text text NOT NULL CHECK (char_length(text) <= 2000),
  sent_at timestamptz(3) NOT NULL,
  PRIMARY KEY (thread_id, sequence),
  CONSTRAINT messages_client_id UNIQUE (sender_id, client_id)
);
