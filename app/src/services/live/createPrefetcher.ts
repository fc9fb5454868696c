import { addDays, type Appointment, type User } from "@fusewell/contract"
import { accountApi } from "services/api/accountApi"
import { chatApi } from "services/api/chatApi"
import { firmApi } from "services/api/firmApi"
import { officeApi } from "services/api/officeApi"
import { requestApi } from "services/api/requestApi"
import { getWeekAgendaArgs, schedulingApi } from "services/api/schedulingApi"
import { staffApi } from "services/api/staffApi"
import type {
  AccountService,
  EngineContext,
  SyncTrigger,
} from "services/engine/types"
import type { PhotoCache } from "services/photos/createPhotoCache"
import { getWallDate, toWallTime } from "utils/wallTime"
import {
  prefetchStaffLists,
  prefetchThread,
  type QuerySubscription,
} from "./prefetch"

/**
 * Subscribes to what must open offline even if no screen has shown it. A
 * subscribed entry is refetched when it changes and is never evicted.
 */
export function createPrefetcher(
  { store }: EngineContext,
  photoCache: PhotoCache
): AccountService {
  const { dispatch } = store
  const subscriptionsByRequestId = new Map<string, QuerySubscription[]>()
  let accountSubscriptions: QuerySubscription[] = []

  function start(user: User): void {
    accountSubscriptions = [
      dispatch(firmApi.endpoints.getFirm.initiate()),
      dispatch(accountApi.endpoints.getMe.initiate()),
      ...(user.role === "staff"
        ? [dispatch(staffApi.endpoints.listStaff.initiate())]
        : [
            dispatch(accountApi.endpoints.listAddresses.initiate()),
            dispatch(chatApi.endpoints.getSupportThread.initiate()),
            dispatch(
              chatApi.endpoints.listThreads.initiate({
                query: { filter: "all" },
              })
            ),
            dispatch(
              schedulingApi.endpoints.listAppointments.initiate({
                query: { period: "upcoming" },
              })
            ),
          ]),
    ]
  }

  async function fetchVisits(date: string): Promise<Appointment[]> {
    const { getAgenda } = schedulingApi.endpoints
    const agenda = dispatch(getAgenda.initiate(getWeekAgendaArgs(date)))
    const { appointments } = await agenda.unwrap().finally(agenda.unsubscribe)
    return appointments.filter(({ start }) => start.startsWith(date))
  }

  function subscribeToJob(requestId: string): void {
    if (subscriptionsByRequestId.has(requestId)) return
    const args = { params: { id: requestId } }
    subscriptionsByRequestId.set(requestId, [
      dispatch(requestApi.endpoints.getRequest.initiate(args)),
      dispatch(officeApi.endpoints.getOfficeDetail.initiate(args)),
    ])
  }

  async function prefetchChatAndPhotos(requestId: string): Promise<void> {
    const readRequest = requestApi.endpoints.getRequest.initiate(
      { params: { id: requestId } },
      { subscribe: false }
    )
    const { threadId, photos } = await dispatch(readRequest).unwrap()
    dispatch(prefetchThread(threadId))
    for (const { id } of photos) await photoCache.loadPhoto(id, "full")
  }

  function releaseJobsExcept(requestIds: string[]): void {
    for (const [requestId, subscriptions] of subscriptionsByRequestId) {
      if (requestIds.includes(requestId)) continue
      for (const subscription of subscriptions) subscription.unsubscribe()
      subscriptionsByRequestId.delete(requestId)
    }
  }

  /** Subscribes to the technician's jobs for today and tomorrow. */
  async function sync(trigger: SyncTrigger): Promise<void> {
    const { user, firm } = store.getState().session
    if (user?.role !== "staff" || trigger === "network") return

    dispatch(prefetchStaffLists())
    const today = getWallDate(toWallTime(Date.now(), firm?.utcOffsetMin ?? 0))
    const dates = [today, addDays(today, 1)]
    const visits = (await Promise.all(dates.map(fetchVisits))).flat()
    if (store.getState().session.user?.id !== user.id) return

    const requestIds = visits
      .filter(({ technicianId }) => technicianId === user.id)
      .filter(({ status }) => status === "confirmed")
      .map(({ requestId }) => requestId)
    releaseJobsExcept(requestIds)
    requestIds.forEach(subscribeToJob)
    await Promise.all(requestIds.map(prefetchChatAndPhotos))
  }

  function stop(): void {
    releaseJobsExcept([])
    for (const subscription of accountSubscriptions) subscription.unsubscribe()
    accountSubscriptions = []
  }

  return { start, sync, stop }
}
