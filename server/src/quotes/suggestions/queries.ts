import type { QuoteLine } from "@fusewell/contract"
import type { Queryable } from "../../db/database"
import { LINE_COLUMNS } from "../queries"

/** Years of quotes for most firms, and a bound on the time that a keystroke costs. */
const RECENT_LINE_COUNT = 20_000
const MAX_SUGGESTIONS = 12

/** Selects the latest use of each description that matches all `patterns`, most used first. */
export function selectLineSuggestions(db: Queryable, patterns: string[]) {
  return db.query<QuoteLine>(
    `SELECT ${LINE_COLUMNS} FROM quote_lines JOIN (
       SELECT max(id) AS id, count(*) AS use_count
       FROM (SELECT id, search_text FROM quote_lines ORDER BY id DESC LIMIT ${RECENT_LINE_COUNT}) recent
       WHERE search_text LIKE ALL ($1::text[])
       GROUP BY search_text ORDER BY use_count DESC, id DESC LIMIT ${MAX_SUGGESTIONS}
     ) suggestion USING (id)
     ORDER BY use_count DESC, id DESC`,
    [patterns]
  )
}
