CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  uploader_id uuid NOT NULL REFERENCES users,
  client_id uuid,
  storage_key text NOT NULL,
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0),
  bytes integer NOT NULL CHECK (bytes > 0),
  -- The customer whose request, work report or message shows the photo. NULL until it is attached.
  customer_id uuid REFERENCES users,
  request_id uuid REFERENCES requests,
  appointment_id uuid REFERENCES appointments,
  thread_id uuid REFERENCES threads,
  -- The photo's index in its request or work report.
  position integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT photos_client_id UNIQUE (uploader_id, client_id),
  CHECK (num_nonnulls(request_id, appointment_id, thread_id) <= 1)
);
CREATE INDEX photos_customer ON photos (customer_id);
CREATE INDEX photos_request ON photos (request_id) WHERE request_id IS NOT NULL;
CREATE INDEX photos_appointment ON photos (appointment_id) WHERE appointment_id IS NOT NULL;
CREATE INDEX photos_thread ON photos (thread_id) WHERE thread_id IS NOT NULL;

ALTER TABLE messages ADD COLUMN photo_id uuid REFERENCES photos ON DELETE SET NULL;
CREATE INDEX messages_photo ON messages (photo_id) WHERE photo_id IS NOT NULL;
