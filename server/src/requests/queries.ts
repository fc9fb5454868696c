import type { Role } from "@fusewell/contract"

/** A `Customer`. The enclosing statement must have `users` in scope. */
export const CUSTOMER_JSON = `json_build_object(
  'id', users.id, 'fullName', users.display_name, 'phone', users.phone, 'hasSignedIn', users.has_signed_in
)`

/** A `PostalAddress`, or NULL. The enclosing statement must have `requests` in scope. */
export const REQUEST_ADDRESS_JSON = `CASE WHEN requests.address_line IS NOT NULL THEN json_build_object(
  'label', requests.address_label, 'line', requests.address_line,
  'city', requests.city, 'accessNotes', requests.access_notes
) END`

/** The columns of a `RequestSummary` as `role` sees it, with `visitStart` in UTC. */
export function buildSummaryColumns(role: Role): string {
  return `requests.id, requests.number, requests.user_id AS "userId", requests.type, requests.area,
    requests.site_type AS "siteType", requests.title, requests.status,
    requests.next_step AS "nextStep",
    requests.status = 'completed' AND (
      SELECT true FROM request_events
      WHERE request_id = requests.id AND kind = 'request_not_carried_out' LIMIT 1
    ) IS TRUE AS "isNotCarriedOut",
    requests.is_urgent AS "isUrgent", requests.seen_by IS NOT NULL AS "isSeen",
    requests.address_label AS "addressLabel", requests.city,
    requests.quote_amount_cents AS "quoteAmountCents", requests.visit_start AS "visitStart",
    requests.created_at AS "createdAt", requests.updated_at AS "updatedAt",
    (SELECT display_name FROM users WHERE users.id = requests.user_id) AS "customerName",
    coalesce(
      (SELECT ${role}_unread_count FROM threads WHERE threads.request_id = requests.id), 0
    ) AS "unreadCount"`
}
