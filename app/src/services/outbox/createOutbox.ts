import { ERROR_STATUS, type ErrorCode } from "@fusewell/contract"
import { HttpStatusCode } from "axios"
import { toApiError, type ApiError } from "services/api/ApiError"
import { getRetryDelayMs } from "services/engine/timings"
import type { EngineContext, SyncTrigger } from "services/engine/types"
import type { Attachments } from "services/photos/createAttachments"
import { createAccountRecords } from "services/storage/accountRecords"
import { itemRemoved, itemSaved, itemsLoaded } from "store/outboxSlice"
import { v4 as createUuid } from "uuid"
import type { SendItem } from "./createItemSender"
import {
  getPartitionKey,
  outboxItemSchema,
  type NewOutboxItem,
  type OutboxItem,
} from "./outboxItem"

/** An item that the server fails on this many times in a row stops blocking its partition. */
const MAX_INTERNAL_ERROR_COUNT = 6

export type SendOutcome =
  | { status: "sent"; recordId: string }
  | { status: "failed"; errorCode: ErrorCode }
  | { status: "pending" }

interface Partition {
  isSending: boolean
  failureCount: number
  internalErrorCount: number
  retryTimer?: ReturnType<typeof setTimeout>
}

/** Returns the code of an error that a repeat would meet again, or else null. */
function getRefusalCode({ code }: ApiError): ErrorCode | null {
  if (code === "network_error") return null
  const status = ERROR_STATUS[code]
  const isTransient =
    status === HttpStatusCode.Unauthorized ||
    status === HttpStatusCode.TooManyRequests ||
    status >= HttpStatusCode.InternalServerError
  return isTransient ? null : code
}

/** The durable queue of writes. Each change reaches storage before the store, and so the screen. */
export function createOutbox(
  { services, store, tokens, timings }: EngineContext,
  sendItem: SendItem,
  attachments: Attachments
) {
  const { storage } = services
  const records = createAccountRecords(storage, "outbox", outboxItemSchema)
  const partitions = new Map<string, Partition>()
  const outcomeListeners = new Map<string, ((outcome: SendOutcome) => void)[]>()

  function getItems(): OutboxItem[] {
    return store.getState().outbox.items
  }

  function findItem(clientId: string): OutboxItem | undefined {
    return getItems().find((item) => item.clientId === clientId)
  }

  function saveItem(item: OutboxItem): void {
    records.write(item.clientId, item)
    store.dispatch(itemSaved(item))
  }

  /** Its photos stay until the next launch, so that a form can take them over. */
  function removeItem(clientId: string): void {
    records.remove(clientId)
    store.dispatch(itemRemoved(clientId))
  }

  function reportOutcome(clientId: string, outcome: SendOutcome): void {
    outcomeListeners.get(clientId)?.forEach((listener) => listener(outcome))
    outcomeListeners.delete(clientId)
  }

  function scheduleRetry(
    partition: Partition,
    { retryAfter = 0 }: ApiError
  ): void {
    const backoffMs = getRetryDelayMs(partition.failureCount, timings)
    partition.failureCount += 1
    partition.retryTimer = setTimeout(
      () => {
        partition.retryTimer = undefined
        sendDueItems()
      },
      Math.max(backoffMs, retryAfter * 1000)
    )
  }

  function handleDelivery(item: OutboxItem, recordId: string): void {
    partitions.delete(getPartitionKey(item))
    void Promise.allSettled(item.photos.map(attachments.moveToCache))
    removeItem(item.clientId)
    reportOutcome(item.clientId, { status: "sent", recordId })
  }

  function handleFailure(
    item: OutboxItem,
    partition: Partition,
    error: ApiError
  ): void {
    const isInternalError = error.code === "internal_error"
    partition.internalErrorCount = isInternalError
      ? partition.internalErrorCount + 1
      : 0
    const errorCode =
      partition.internalErrorCount >= MAX_INTERNAL_ERROR_COUNT
        ? "internal_error"
        : getRefusalCode(error)
    if (errorCode === null) return scheduleRetry(partition, error)

    partitions.delete(getPartitionKey(item))
    if (findItem(item.clientId)) saveItem({ ...item, errorCode })
    reportOutcome(item.clientId, { status: "failed", errorCode })
  }

  async function attemptItem(
    item: OutboxItem,
    partition: Partition
  ): Promise<void> {
    partition.isSending = true
    const [result] = await Promise.allSettled([sendItem(item)])
    partition.isSending = false
    const isStopped = partitions.get(getPartitionKey(item)) !== partition
    if (isStopped) return

    if (result.status === "fulfilled") handleDelivery(item, result.value)
    else handleFailure(item, partition, toApiError(result.reason))
    sendDueItems()
  }

  function getPartition(item: OutboxItem): Partition {
    const partitionKey = getPartitionKey(item)
    const idlePartition = {
      isSending: false,
      failureCount: 0,
      internalErrorCount: 0,
    }
    const partition = partitions.get(partitionKey) ?? idlePartition
    partitions.set(partitionKey, partition)
    return partition
  }

  /** Starts the oldest pending item of each idle partition. */
  function sendDueItems(): void {
    const canSend = store.getState().device.isOnline && tokens.getCredentials()
    for (const item of getItems()) {
      if (item.errorCode !== null) continue
      const partition = getPartition(item)
      if (!canSend || partition.retryTimer !== undefined) {
        reportOutcome(item.clientId, { status: "pending" })
      } else if (!partition.isSending) {
        void attemptItem(item, partition)
      }
    }
  }

  function sendAndWait(clientId: string): Promise<SendOutcome> {
    return new Promise((resolve) => {
      const listeners = outcomeListeners.get(clientId) ?? []
      outcomeListeners.set(clientId, [...listeners, resolve])
      sendDueItems()
    })
  }

  /**
   * Stores the item and starts sending it. `outcome` never rejects: it resolves
   * after the first attempt, or at once when the item has to wait. A repeated
   * `clientId` replaces a failed item, and leaves a pending one as it is.
   */
  function enqueueItem({ clientId = createUuid(), ...fields }: NewOutboxItem) {
    const existingItem = findItem(clientId)
    if (existingItem?.errorCode !== null) {
      const nextQueueIndex = (getItems().at(-1)?.queueIndex ?? 0) + 1
      saveItem({
        ...fields,
        clientId,
        queueIndex: existingItem?.queueIndex ?? nextQueueIndex,
        createdAt: new Date().toISOString(),
        errorCode: null,
      })
    }
    return { clientId, outcome: sendAndWait(clientId) }
  }

  function retryItem(clientId: string): void {
    const item = findItem(clientId)
    if (item) saveItem({ ...item, errorCode: null })
    sendDueItems()
  }

  function forgetCustomers(customerIds: string[]): void {
    for (const { clientId, customerId } of getItems()) {
      if (customerIds.includes(customerId)) removeItem(clientId)
    }
  }

  function cancelRetryTimers(): void {
    for (const partition of partitions.values()) {
      clearTimeout(partition.retryTimer)
      partition.retryTimer = undefined
    }
  }

  function start(): void {
    const items = records
      .readAll()
      .sort((first, second) => first.queueIndex - second.queueIndex)
    store.dispatch(itemsLoaded(items))
  }

  function sync(trigger: SyncTrigger): void {
    if (trigger === "change") return
    cancelRetryTimers()
    sendDueItems()
  }

  function stop(): void {
    cancelRetryTimers()
    partitions.clear()
    for (const clientId of outcomeListeners.keys()) {
      reportOutcome(clientId, { status: "pending" })
    }
  }

  return {
    enqueueItem,
    retryItem,
    discardItem: removeItem,
    forgetCustomers,
    start,
    sync,
    stop,
  }
}
