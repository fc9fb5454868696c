import type { Area, RequestFilter } from "@fusewell/contract"
import { useMemo, useState } from "react"

/** A search has its own status filter, which starts at `all`: a caller's job may be closed. */
export function useInboxFilters() {
  const [searchQuery, setSearchQuery] = useState("")
  const [browsingStatus, setBrowsingStatus] = useState<RequestFilter>("open")
  const [searchStatus, setSearchStatus] = useState<RequestFilter>("all")
  const [area, setArea] = useState<Area>()
  const isSearching = searchQuery !== ""
  if (!isSearching && searchStatus !== "all") setSearchStatus("all")

  return useMemo(
    () => ({
      isSearching,
      searchQuery,
      setSearchQuery,
      status: isSearching ? searchStatus : browsingStatus,
      setStatus: isSearching ? setSearchStatus : setBrowsingStatus,
      area,
      setArea,
    }),
    [isSearching, searchQuery, searchStatus, browsingStatus, area]
  )
}

export type InboxFilters = ReturnType<typeof useInboxFilters>
