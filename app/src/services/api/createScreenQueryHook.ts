import type { fakeBaseQuery, SkipToken } from "@reduxjs/toolkit/query"
import type { TypedUseQuery } from "@reduxjs/toolkit/query/react"
import { useIsOnline } from "hooks/useIsOnline"
import type { ApiError } from "./ApiError"

type BaseQuery = ReturnType<typeof fakeBaseQuery<ApiError>>

/**
 * Narrows a query hook's result to what a screen can show. Otherwise each refetch
 * renders every subscribed screen twice, hidden ones too, even when the data is unchanged.
 */
export function createScreenQueryHook<Data, Args>(
  useQuery: TypedUseQuery<Data, Args, BaseQuery>
) {
  return function useScreenQuery(
    args: Args | SkipToken,
    options?: { skip: boolean }
  ) {
    const isOnline = useIsOnline()
    return useQuery(args, {
      ...options,
      selectFromResult: ({
        data,
        currentData,
        error,
        isFetching,
        fulfilledTimeStamp,
      }) => ({
        data,
        currentData,
        error,
        isFetching:
          isFetching && (currentData === undefined || error !== undefined),
        fulfilledTimeStamp: isOnline && !error ? undefined : fulfilledTimeStamp,
      }),
    })
  }
}
