import type { Page, ParsedRouteInput, QuoteLine } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { createContainsPattern, splitSearchWords } from "../../db/likePatterns"
import { createSinglePage } from "../../db/paging"
import { selectLineSuggestions } from "./queries"

export async function suggestQuoteLines(
  { db }: UserContext,
  { query }: ParsedRouteInput<"suggestQuoteLines">
): Promise<Page<QuoteLine>> {
  const patterns = splitSearchWords(query.q).map(createContainsPattern)
  return createSinglePage(await selectLineSuggestions(db, patterns))
}
