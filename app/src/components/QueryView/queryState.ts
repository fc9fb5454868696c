/** The part of an RTK Query hook's result that the shared views read. */
export interface QueryState<Data = unknown> {
  currentData?: Data
  error?: unknown
  isFetching: boolean
  fulfilledTimeStamp?: number
  refetch(): PromiseLike<unknown>
}
