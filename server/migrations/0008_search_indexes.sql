-- A trusted extension, which lets a trigram index also hold ordinary columns.
CREATE EXTENSION IF NOT EXISTS btree_gin;

DROP INDEX requests_search;

-- Every search reads an index's pending list, so it is kept at 256 kB instead of 4 MB.
CREATE INDEX requests_open_search ON requests
  USING gin (area, get_search_document(number, search_text, customer_search_text) gin_trgm_ops)
  WITH (gin_pending_list_limit = 256)
  WHERE next_step <> 'none';

CREATE INDEX requests_priority_search ON requests
  USING gin (area, get_search_document(number, search_text, customer_search_text) gin_trgm_ops)
  WITH (gin_pending_list_limit = 256)
  WHERE priority <> 0;

CREATE FUNCTION get_search_segment(number integer)
RETURNS integer LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN number / 50000;

-- No pending list: closed requests are rarely written, and a search would read it for each segment.
CREATE INDEX requests_closed_search ON requests
  USING gin (
    get_search_segment(number), area,
    get_search_document(number, search_text, customer_search_text) gin_trgm_ops
  )
  WITH (fastupdate = off)
  WHERE next_step = 'none';

-- Every request number, as '#1042 ', and every six consecutive digits in document.
CREATE FUNCTION list_number_keys(document text)
RETURNS text[] LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  RETURN ARRAY(
    SELECT match[1] FROM regexp_matches(document, '#[0-9]+ ', 'g') match
    UNION ALL
    SELECT substr(match[1], start, 6)
    FROM regexp_matches(document, '[0-9]{6,}', 'g') match,
      generate_series(1, length(match[1]) - 5) start
  );
END $$;

CREATE INDEX requests_number_search ON requests
  USING gin (list_number_keys(get_search_document(number, search_text, customer_search_text)))
  WITH (gin_pending_list_limit = 256);
