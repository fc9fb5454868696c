CREATE INDEX appointments_closed ON appointments (start_at, id) WHERE status <> 'confirmed';
