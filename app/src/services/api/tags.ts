export const TAG_TYPES = [
  "Account",
  "Firm",
  "Staff",
  "Request",
  "RequestList",
  "Office",
  "Schedule",
  "Thread",
  "ThreadList",
  "Messages",
] as const

export type TagType = (typeof TAG_TYPES)[number]
export type Tag = TagType | { type: TagType; id?: string }

/** What a change to a request makes stale. Without `requestId`, that covers every request. */
export function getRequestTags(requestId?: string): Tag[] {
  return [{ type: "Request", id: requestId }, "RequestList", "Schedule"]
}

/** What a new or read message makes stale: previews and unread counts. */
export function getThreadTags(
  threadId: string,
  requestId: string | null
): Tag[] {
  const tags: Tag[] = [{ type: "Thread", id: threadId }, "ThreadList"]
  if (requestId) tags.push({ type: "Request", id: requestId }, "RequestList")
  return tags
}
