import { skipToken } from "@reduxjs/toolkit/query"
import { usePageWindow } from "hooks/usePageWindow"
import { useCallback, useMemo, useState } from "react"
import { useListOlderMessagesInfiniteQuery } from "services/api/chatApi"
import type { MessagePage } from "services/api/messagePages"

/** The loaded messages, newest first: `latest` and the pages before it, or only pages from further back. */
export function useMessageWindow(threadId: string, latest: MessagePage) {
  const [openedCursor, setOpenedCursor] = useState<string | null>(null)
  const cursor = openedCursor === latest.nextCursor ? openedCursor : null
  const query = useListOlderMessagesInfiniteQuery(
    cursor ? { threadId, cursor } : skipToken
  )
  const older = usePageWindow(query)
  const hasNewer = older.hasPreviousPage

  function loadOlder(): void {
    if (cursor) older.requestNextPage()
    else setOpenedCursor(latest.nextCursor)
  }

  return {
    messages: useMemo(
      () => (hasNewer ? older.items : [...latest.items, ...older.items]),
      [hasNewer, latest.items, older.items]
    ),
    hasNewer,
    hasOlder: query.currentData
      ? query.hasNextPage
      : latest.nextCursor !== null,
    hasFailed: cursor !== null && older.hasFailed,
    loadOlder,
    loadNewer: older.requestPreviousPage,
    retryLoad: query.refetch,
    unloadOlder: useCallback(() => setOpenedCursor(null), []),
  }
}
