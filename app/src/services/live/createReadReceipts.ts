import type { EngineContext, SyncTrigger } from "services/engine/types"
import type { Connection } from "./createConnection"

/** Tells the server how far each thread was read, and repeats it after a gap until confirmed. */
export function createReadReceipts(
  { store }: EngineContext,
  connection: Connection
) {
  const unconfirmedSequences = new Map<string, number>()

  function markThreadRead(threadId: string, sequence: number): void {
    unconfirmedSequences.set(threadId, sequence)
    connection.sendFrame({ type: "message:read", threadId, sequence })
  }

  function sync(trigger: SyncTrigger): void {
    if (trigger !== "reconnect") return
    for (const [threadId, sequence] of unconfirmedSequences) {
      markThreadRead(threadId, sequence)
    }
  }

  connection.subscribe((frame) => {
    if (frame.type !== "message:read") return
    const isOwn = frame.readerRole === store.getState().session.user?.role
    const sequence = unconfirmedSequences.get(frame.threadId) ?? 0
    if (isOwn && frame.sequence >= sequence) {
      unconfirmedSequences.delete(frame.threadId)
    }
  })

  return { markThreadRead, sync, stop: () => unconfirmedSequences.clear() }
}
