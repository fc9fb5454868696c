CREATE TABLE quotes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  request_id uuid NOT NULL REFERENCES requests ON DELETE CASCADE,
  revision integer NOT NULL,
  amount_cents integer NOT NULL CHECK (amount_cents > 0),
  vat_cents integer NOT NULL CHECK (vat_cents BETWEEN 0 AND amount_cents),
  vat_subtotals jsonb NOT NULL,
  currency text NOT NULL CHECK (char_length(currency) = 3),
  notes text NOT NULL CHECK (char_length(notes) <= 2000),
  status text NOT NULL DEFAULT 'sent' CHECK (
    status IN ('sent', 'accepted', 'declined', 'replaced', 'voided')
  ),
  is_extra_work boolean NOT NULL,
  is_accepted_by_phone boolean NOT NULL DEFAULT false,
  valid_until date NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (request_id, revision)
);
CREATE UNIQUE INDEX quotes_one_open ON quotes (request_id) WHERE status = 'sent';

CREATE TABLE quote_lines (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  quote_id uuid NOT NULL REFERENCES quotes ON DELETE CASCADE,
  description text NOT NULL CHECK (char_length(description) BETWEEN 1 AND 160),
  -- description as folded by foldSearchText.
  search_text text NOT NULL,
  quantity_thousandths integer NOT NULL CHECK (quantity_thousandths > 0),
  unit_price_cents integer NOT NULL CHECK (unit_price_cents >= 0),
  vat_basis_points integer NOT NULL CHECK (vat_basis_points BETWEEN 0 AND 10000)
);
CREATE INDEX quote_lines_quote ON quote_lines (quote_id, id);
