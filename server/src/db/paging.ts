import type { Page } from "@fusewell/contract"
import type * as z from "zod"
import { createFieldError } from "../http/ApiError"

type SortKey = (string | number)[]

/** Decodes a cursor from `createPage`. Returns undefined for the first page. */
export function decodeCursor<Key extends SortKey>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>
): Key | undefined {
  if (!cursor) return undefined
  try {
    return keySchema.parse(
      JSON.parse(Buffer.from(cursor, "base64url").toString())
    )
  } catch {
    throw createFieldError("cursor", "Expected a nextCursor from this route")
  }
}

/** Builds a page from `rows` fetched with `LIMIT limit + 1`. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => SortKey
): Page<Item> {
  const lastItem = rows[limit - 1]
  if (rows.length <= limit || lastItem === undefined) {
    return createSinglePage(rows)
  }
  return {
    items: rows.slice(0, limit),
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString(
      "base64url"
    ),
  }
}

export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null }
}
