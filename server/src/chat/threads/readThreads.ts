import {
  idSchema,
  instantSchema,
  type Page,
  type ParsedRouteInput,
  type Thread,
} from "@fusewell/contract"
import * as z from "zod"
import type { UserContext } from "../../context"
import { createPage, decodeCursor } from "../../db/paging"
import { requireRecord } from "../../http/ApiError"
import {
  insertSupportThread,
  selectSupportThread,
  selectThread,
  selectThreads,
} from "./queries"

const cursorSchema = z.tuple([instantSchema, idSchema])
const FIRST_PAGE_KEY: z.infer<typeof cursorSchema> = [
  "infinity",
  "00000000-0000-0000-0000-000000000000",
]

export async function listThreads(
  { db, actor }: UserContext,
  { query }: ParsedRouteInput<"listThreads">
): Promise<Page<Thread>> {
  const threads = await selectThreads(db, actor, {
    isAwaitingReplyOnly: query.filter === "awaiting_reply",
    before: decodeCursor(query.cursor, cursorSchema) ?? FIRST_PAGE_KEY,
    rowCount: query.limit + 1,
  })
  return createPage(threads, query.limit, (thread) => [
    thread.lastMessageAt,
    thread.id,
  ])
}

export async function getThread(
  { db, actor }: UserContext,
  threadId: string
): Promise<Thread> {
  return requireRecord(await selectThread(db, actor, threadId), "Thread")
}

/** The support thread is created on first use. */
export async function getSupportThread({
  db,
  actor,
}: UserContext): Promise<Thread> {
  const existingThread = await selectSupportThread(db, actor.id)
  if (existingThread) return existingThread

  await insertSupportThread(db, actor.id)
  return requireRecord(await selectSupportThread(db, actor.id), "Thread")
}
