-- The number of requests in a group is the sum of its rows, of which one may be negative.
CREATE TABLE request_counts (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  area text NOT NULL,
  status text NOT NULL,
  next_step text NOT NULL,
  request_count integer NOT NULL
) WITH (fillfactor = 20);
CREATE INDEX request_counts_group ON request_counts (area, status, next_step);

-- Adds a row when other transactions have locked all of the group's, so that no write waits here.
CREATE FUNCTION add_to_request_count(for_area text, for_status text, for_next_step text, delta bigint)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE request_counts SET request_count = request_count + delta
  WHERE id = (
    SELECT id FROM request_counts
    WHERE area = for_area AND status = for_status AND next_step = for_next_step
    LIMIT 1 FOR UPDATE SKIP LOCKED
  );
  IF NOT FOUND THEN
    INSERT INTO request_counts (area, status, next_step, request_count)
    VALUES (for_area, for_status, for_next_step, delta);
  END IF;
END $$;

CREATE FUNCTION update_request_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    PERFORM add_to_request_count(area, status, next_step, count(*))
    FROM new_requests GROUP BY area, status, next_step;
  ELSIF TG_OP = 'DELETE' THEN
    PERFORM add_to_request_count(area, status, next_step, -count(*))
    FROM old_requests GROUP BY area, status, next_step;
  ELSE
    PERFORM add_to_request_count(area, status, next_step, sum(delta))
    FROM (
      SELECT area, status, next_step, -1 AS delta FROM old_requests
      UNION ALL SELECT area, status, next_step, 1 FROM new_requests
    ) changes
    GROUP BY area, status, next_step HAVING sum(delta) <> 0;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER requests_count_insert AFTER INSERT ON requests
  REFERENCING NEW TABLE AS new_requests EXECUTE FUNCTION update_request_counts();
CREATE TRIGGER requests_count_update AFTER UPDATE ON requests
  REFERENCING OLD TABLE AS old_requests NEW TABLE AS new_requests
  EXECUTE FUNCTION update_request_counts();
CREATE TRIGGER requests_count_delete AFTER DELETE ON requests
  REFERENCING OLD TABLE AS old_requests EXECUTE FUNCTION update_request_counts();

-- Follows the triggers, whose lock keeps other sessions from writing requests until the commit.
INSERT INTO request_counts (area, status, next_step, request_count)
SELECT area, status, next_step, count(*) FROM requests GROUP BY area, status, next_step;
