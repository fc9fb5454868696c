import { ErrorState } from "components/ErrorState/ErrorState"
import { SkeletonList } from "components/Skeleton/SkeletonList"
import type { ReactNode } from "react"
import type { QueryState } from "./queryState"

export interface QueryFallbackProps {
  query: QueryState
  /** Defaults to `SkeletonList`. */
  skeleton?: ReactNode
  /** For a section of a screen rather than a whole one. */
  isCompact?: boolean
}

/** What a query without data shows: its skeleton, or its error with a retry. */
export function QueryFallback({
  query,
  skeleton = <SkeletonList />,
  isCompact,
}: QueryFallbackProps) {
  if (!query.error || query.isFetching) return skeleton
  return (
    <ErrorState
      error={query.error}
      onRetry={() => query.refetch()}
      isCompact={isCompact}
    />
  )
}
