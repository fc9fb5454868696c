import { StaleNotice } from "components/StaleNotice/StaleNotice"
import type { ReactNode } from "react"
import { isGoneError } from "services/api/ApiError"
import { QueryFallback, type QueryFallbackProps } from "./QueryFallback"
import type { QueryState } from "./queryState"

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>
  /** False when the screen places its own `StaleNotice`. */
  hasStaleNotice?: boolean
  children: (data: Data) => ReactNode
}

/** Renders cached data at once, and otherwise a skeleton or an error. It adds no layout. */
export function QueryView<Data>({
  hasStaleNotice = true,
  children,
  ...fallbackProps
}: QueryViewProps<Data>) {
  const { query } = fallbackProps
  if (query.currentData === undefined || isGoneError(query.error)) {
    return <QueryFallback {...fallbackProps} />
  }
  return (
    <>
      {hasStaleNotice && <StaleNotice query={query} />}
      {children(query.currentData)}
    </>
  )
}
