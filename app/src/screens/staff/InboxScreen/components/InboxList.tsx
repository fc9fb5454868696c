import { PagedList } from "components/PagedList/PagedList"
import { renderRequestRow } from "components/RequestRow/RequestRow"
import { usePrefetch } from "hooks/usePrefetch"
import { memo } from "react"
import { useListRequestsInfiniteQuery } from "services/api/requestApi"
import type { InboxFilters } from "../useInboxFilters"
import { InboxEmptyState } from "./InboxEmptyState"

export const InboxList = memo(function InboxList({
  filters,
}: {
  filters: InboxFilters
}) {
  const { prefetchRequest } = usePrefetch()
  const { status, area, searchQuery } = filters
  const query = useListRequestsInfiniteQuery({
    query: { status, area, q: searchQuery || undefined },
  })

  return (
    <PagedList
      // Another filter starts at the top of its list.
      key={`${status}:${area}:${searchQuery}`}
      query={query}
      renderItem={renderRequestRow}
      onItemVisible={({ id }) => prefetchRequest(id)}
      emptyState={<InboxEmptyState filters={filters} />}
    />
  )
})
