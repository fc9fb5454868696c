import type { Thread } from "@fusewell/contract"
import { useAppSelector } from "hooks/useAppStore"
import { useOutboxItems } from "hooks/useOutbox"
import { shallowEqual } from "react-redux"
import { selectCachedThread } from "services/api/cachedThread"
import { flattenPages, type PagedData } from "services/api/paging"

/** The threads that have an unsent message and are not in `list`: the server lists only those with messages. */
export function useUnlistedThreads(
  list: PagedData<Thread> | undefined
): Thread[] {
  const listedIds = flattenPages(list).items.map(({ id }) => id)
  const items = useOutboxItems(
    "message",
    ({ threadId }) => !listedIds.includes(threadId)
  )
  const threadIds = new Set(items.map(({ threadId }) => threadId).reverse())
  return useAppSelector(
    (state) =>
      [...threadIds].flatMap((id) => selectCachedThread(state, id) ?? []),
    shallowEqual
  )
}
