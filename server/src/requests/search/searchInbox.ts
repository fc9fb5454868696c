import type { Queryable } from "../../db/database"
import { createContainsPattern } from "../../db/likePatterns"
import { scanRequests, type ListCriteria, type ListRow } from "../list/queries"
import {
  searchNumberIndex,
  searchTrigramIndexes,
  searchWindow,
} from "./queries"
import { findNumberKey, listTrigramTerms } from "./searchTerms"

/** Every branch returns the same rows. They differ in the index that they read. */
export async function searchInbox(
  db: Queryable,
  criteria: ListCriteria,
  terms: string[]
): Promise<ListRow[]> {
  const numberKey = findNumberKey(terms)
  if (numberKey) return searchNumberIndex(db, criteria, numberKey)

  const indexPatterns = listTrigramTerms(terms).map(createContainsPattern)
  if (indexPatterns.length === 0) return scanRequests(db, criteria)

  // A common term fills its page from the next few requests; a rare one has few index entries.
  const rows = await searchWindow(db, { ...criteria, indexPatterns })
  if (rows.length === criteria.rowCount) return rows
  return searchTrigramIndexes(db, { ...criteria, indexPatterns })
}
