import type { EngineContext, SyncTrigger } from "services/engine/types"
import { createAccountRecords } from "services/storage/accountRecords"
import * as z from "zod"
import type { Connection } from "./createConnection"

/** Tells the server how far each thread was read, and repeats it after a gap or a restart until confirmed. */
export function createReadReceipts(
  { services, store }: EngineContext,
  connection: Connection
) {
  const unconfirmedSequences = createAccountRecords(
    services.storage,
    "receipt",
    z.number()
  )
  let repeatedThreadIds: string[] = []

  function markThreadRead(threadId: string, sequence: number): void {
    unconfirmedSequences.write(threadId, sequence)
    repeatedThreadIds = repeatedThreadIds.filter((id) => id !== threadId)
    connection.sendFrame({ type: "message:read", threadId, sequence })
  }

  function sync(trigger: SyncTrigger): void {
    if (trigger !== "reconnect") return
    repeatedThreadIds = unconfirmedSequences.listKeys()
    for (const threadId of repeatedThreadIds) {
      const sequence = unconfirmedSequences.read(threadId) ?? 0
      connection.sendFrame({ type: "message:read", threadId, sequence })
    }
  }

  connection.subscribe((frame) => {
    // The server does not answer a receipt that changes nothing, but a later pong proves its delivery.
    if (frame.type === "pong") {
      repeatedThreadIds.splice(0).forEach(unconfirmedSequences.remove)
    }
    if (frame.type !== "message:read") return
    const isOwn = frame.readerRole === store.getState().session.user?.role
    const sequence = unconfirmedSequences.read(frame.threadId) ?? Infinity
    if (isOwn && frame.sequence >= sequence) {
      unconfirmedSequences.remove(frame.threadId)
    }
  })

  return { markThreadRead, sync }
}
