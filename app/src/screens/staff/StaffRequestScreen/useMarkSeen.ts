import type { RequestDetail } from "@fusewell/contract"
import { useIsOnline } from "hooks/useIsOnline"
import { useEffect } from "react"
import { useMarkRequestSeenMutation } from "services/api/officeApi"

/** Tells the customer and the team that someone has opened `request`. */
export function useMarkSeen(request: RequestDetail | undefined): void {
  const [markRequestSeen] = useMarkRequestSeenMutation()
  const isOnline = useIsOnline()
  const unseenRequestId = request?.isSeen ? undefined : request?.id

  useEffect(() => {
    if (unseenRequestId && isOnline) {
      markRequestSeen({ params: { id: unseenRequestId } })
    }
  }, [unseenRequestId, isOnline, markRequestSeen])
}
