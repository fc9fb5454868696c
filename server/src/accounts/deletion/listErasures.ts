import type { Erasure, Page, ParsedRouteInput } from "@fusewell/contract"
import * as z from "zod"
import type { UserContext } from "../../context"
import { createPage, decodeCursor } from "../../db/paging"
import { selectErasures } from "./queries"

const cursorSchema = z.tuple([z.int()])

export async function listErasures(
  { db }: UserContext,
  { query }: ParsedRouteInput<"listErasures">
): Promise<Page<Erasure>> {
  const [beforePosition] = decodeCursor(query.cursor, cursorSchema) ?? [
    Number.MAX_SAFE_INTEGER,
  ]
  const rows = await selectErasures(db, beforePosition, query.limit + 1)
  const { items, nextCursor } = createPage(rows, query.limit, (row) => [
    row.position,
  ])
  return { items: items.map(({ position, ...erasure }) => erasure), nextCursor }
}
