import { shallowEqual } from "react-redux"
import type { OutboxItemOf, OutboxKind } from "services/outbox/outboxItem"
import { useAppSelector } from "./useAppStore"
import { useEngine } from "./useEngine"

export function useOutbox() {
  const { enqueueItem, retryItem, discardItem } = useEngine().outbox
  return { enqueueItem, retryItem, discardItem }
}

/** The unsent items of `kind`, oldest first. An item with an `errorCode` has failed. */
export function useOutboxItems<Kind extends OutboxKind>(
  kind: Kind,
  isIncluded: (item: OutboxItemOf<Kind>) => boolean = () => true
): OutboxItemOf<Kind>[] {
  return useAppSelector(
    ({ outbox }) =>
      outbox.items
        .filter((item): item is OutboxItemOf<Kind> => item.kind === kind)
        .filter(isIncluded),
    shallowEqual
  )
}

/** The id of the request that the item `clientId` became, once it is delivered. */
export function useSentRequestId(clientId?: string): string | undefined {
  return useAppSelector(({ outbox }) => outbox.sentRequestIds[clientId ?? ""])
}
