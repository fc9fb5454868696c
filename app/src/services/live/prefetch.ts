import { chatApi } from "services/api/chatApi"
import { requestApi } from "services/api/requestApi"
import type { AppThunk } from "store/types"

const DEFAULT_MAX_AGE_SECONDS = 120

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
  const fetchRequest = requestApi.endpoints.getRequest.initiate(
    { params: { id: requestId } },
    { forceRefetch: maxAgeSeconds }
  )
  return (dispatch) => releaseWhenSettled(dispatch(fetchRequest))
}

export function prefetchThread(threadId: string): AppThunk {
  const { getThread, listMessages } = chatApi.endpoints
  const args = { params: { id: threadId } }
  const options = { forceRefetch: DEFAULT_MAX_AGE_SECONDS }
  return (dispatch) => {
    releaseWhenSettled(dispatch(getThread.initiate(args, options)))
    releaseWhenSettled(dispatch(listMessages.initiate(threadId, options)))
  }
}
