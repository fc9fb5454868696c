import { PagedList } from "components/PagedList/PagedList"
import { renderRequestRow } from "components/RequestRow/RequestRow"
import { Screen } from "components/Screen/Screen"
import { SkeletonList } from "components/Skeleton/SkeletonList"
import { useOutboxItems } from "hooks/useOutbox"
import { usePrefetch } from "hooks/usePrefetch"
import { useListRequestsInfiniteQuery } from "services/api/requestApi"
import { DraftRow } from "./components/DraftRow"
import { HomeIntro } from "./components/HomeIntro"
import { NoOpenRequests } from "./components/NoOpenRequests"
import { PendingRow } from "./components/PendingRow"
import { useListedDrafts } from "./useListedDrafts"

export function HomeScreen() {
  const { prefetchRequest } = usePrefetch()
  const openQuery = useListRequestsInfiniteQuery({ query: { status: "open" } })
  // Also loads History ahead of its tap.
  const { hasHistory } = useListRequestsInfiniteQuery(
    { query: { status: "closed" } },
    {
      selectFromResult: ({ data }) => ({
        hasHistory: Boolean(data?.pages[0]?.items.length),
      }),
    }
  )
  const pendingItems = useOutboxItems("request")
  const drafts = useListedDrafts()

  const hasLocalRows = pendingItems.length + drafts.length > 0
  const hasUnsentEmergency = pendingItems.some(
    ({ body }) => body.area === "emergency_electrical"
  )

  return (
    <Screen>
      <PagedList
        query={openQuery}
        isCompact
        header={
          <>
            <HomeIntro hasUnsentEmergency={hasUnsentEmergency} />
            {pendingItems.map((item) => (
              <PendingRow key={item.clientId} item={item} />
            ))}
            {drafts.map((draft) => (
              <DraftRow key={draft.clientId} draft={draft} />
            ))}
          </>
        }
        skeleton={<SkeletonList rowCount={2} />}
        emptyState={
          hasLocalRows ? null : <NoOpenRequests hasHistory={hasHistory} />
        }
        renderItem={renderRequestRow}
        onItemVisible={({ id }) => prefetchRequest(id)}
      />
    </Screen>
  )
}
