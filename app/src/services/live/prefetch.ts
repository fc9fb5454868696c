import { chatApi } from "services/api/chatApi"
import { officeApi } from "services/api/officeApi"
import { requestApi } from "services/api/requestApi"
import type { AppThunk } from "store/types"

const DEFAULT_MAX_AGE_SECONDS = 120
const UNLESS_RECENT = { forceRefetch: DEFAULT_MAX_AGE_SECONDS }

export interface QuerySubscription extends PromiseLike<unknown> {
  unsubscribe(): void
}

/** Stays subscribed during the fetch, since an invalidation would discard an unsubscribed reply. */
function releaseWhenSettled(subscription: QuerySubscription): void {
  subscription.then(() => subscription.unsubscribe())
}

export function prefetchRequest(
  requestId: string,
  maxAgeSeconds = DEFAULT_MAX_AGE_SECONDS
): AppThunk {
  const args = { params: { id: requestId } }
  const { getRequest } = requestApi.endpoints
  const { getOfficeDetail } = officeApi.endpoints
  return (dispatch, getState) => {
    releaseWhenSettled(
      dispatch(getRequest.initiate(args, { forceRefetch: maxAgeSeconds }))
    )
    if (getState().session.user?.role !== "staff") return
    releaseWhenSettled(dispatch(getOfficeDetail.initiate(args, UNLESS_RECENT)))
  }
}

/** The lists that are one tap from the inbox. */
export function prefetchStaffLists(): AppThunk {
  const { listRequests } = requestApi.endpoints
  const { listThreads } = chatApi.endpoints
  return (dispatch) => {
    releaseWhenSettled(
      dispatch(
        listRequests.initiate({ query: { status: "needs_us" } }, UNLESS_RECENT)
      )
    )
    releaseWhenSettled(
      dispatch(
        listThreads.initiate({ query: { filter: "all" } }, UNLESS_RECENT)
      )
    )
  }
}

export function prefetchThread(threadId: string): AppThunk {
  const { getThread, listMessages } = chatApi.endpoints
  const args = { params: { id: threadId } }
  return (dispatch) => {
    releaseWhenSettled(dispatch(getThread.initiate(args, UNLESS_RECENT)))
    releaseWhenSettled(dispatch(listMessages.initiate(threadId, UNLESS_RECENT)))
  }
}
