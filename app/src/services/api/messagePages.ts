import { LIMITS, type Message, type Page } from "@fusewell/contract"
import type { FetchPage } from "./paging"

/** A run of a thread's messages, newest first, with no gap in `sequence`. */
export type MessagePage = Page<Message>

/** After a longer gap the cached messages are dropped, and load again on scroll. */
const MAX_CATCH_UP_COUNT = 500

/** A run that live messages have grown to this length starts anew from the latest page. */
export const MAX_RUN_LENGTH = 2000

export function getNewestSequence(page: MessagePage): number {
  return page.items[0]?.sequence ?? 0
}

function getOldestSequence(page: MessagePage): number {
  return page.items.at(-1)?.sequence ?? 1
}

function countMissingBetween(newer: MessagePage, older: MessagePage): number {
  return getOldestSequence(newer) - getNewestSequence(older) - 1
}

/** False also for a run that storage truncated, which has lost its cursor. */
function canExtendRun(page: MessagePage): boolean {
  const isTruncated = !page.nextCursor && getOldestSequence(page) > 1
  return !isTruncated && page.items.length < MAX_RUN_LENGTH
}

/** Appends `older` to `page` when the two join without a gap. */
function appendOlderPage(page: MessagePage, older: MessagePage): MessagePage {
  const oldestSequence = getOldestSequence(page)
  const items = older.items.filter(({ sequence }) => sequence < oldestSequence)
  if (items[0]?.sequence !== oldestSequence - 1) return page
  return { items: [...page.items, ...items], nextCursor: older.nextCursor }
}

/** Fetches the newest messages, back to where `cached` ends. */
export async function fetchLatestMessages(
  cached: MessagePage | undefined,
  fetchPage: FetchPage<Message>
): Promise<MessagePage> {
  if (!cached || !canExtendRun(cached)) {
    return fetchPage({ limit: LIMITS.pageSize.max })
  }

  let page = await fetchPage({})
  while (page.nextCursor) {
    const missingCount = countMissingBetween(page, cached)
    if (missingCount <= 0 || missingCount > MAX_CATCH_UP_COUNT) break
    const limit = Math.min(missingCount, LIMITS.pageSize.max)
    const older = await fetchPage({ cursor: page.nextCursor, limit })
    page = { ...older, items: [...page.items, ...older.items] }
  }
  return page
}

/** Keeps the messages and read receipts that arrived during the fetch, and the older pages. */
export function mergeLatestMessages(
  cached: MessagePage,
  latest: MessagePage
): MessagePage {
  const newestSequence = getNewestSequence(latest)
  const newer = cached.items.filter(({ sequence }) => sequence > newestSequence)
  const refreshed = latest.items.map((message) => {
    const known = cached.items[getNewestSequence(cached) - message.sequence]
    return known?.state === "read"
      ? { ...message, state: known.state }
      : message
  })
  const page = { ...latest, items: [...newer, ...refreshed] }
  return canExtendRun(cached) ? appendOlderPage(page, cached) : page
}
