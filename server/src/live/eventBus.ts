import { setTimeout as sleep } from "node:timers/promises"
import type { Logger } from "pino"
import { createBatcher } from "../db/batcher"
import type { BusEvent } from "./events"
import { openPeerChannel } from "./peerChannel"

// Under load, events gather during this pause instead of costing a statement each.
const BATCH_INTERVAL_MS = 10
const HEARTBEAT_INTERVAL_MS = 5000
const PEER_TIMEOUT_MS = 3 * HEARTBEAT_INTERVAL_MS

export interface EventBus {
  /** Delivers `event` to this process at once, and to the others in the next batch. */
  publish(event: BusEvent): void
  publishToPeers(event: BusEvent): void
  subscribe(listener: (event: BusEvent) => void): void
  close(): Promise<void>
}

/**
 * Events are sent after commit and in batches, because a NOTIFY inside each transaction
 * serializes commits. A process that dies in between loses its batch, so a `resync`
 * follows whenever a process connects, reconnects or stops sending heartbeats.
 */
export async function createEventBus(
  databaseUrl: string,
  logger: Logger
): Promise<EventBus> {
  const listeners: ((event: BusEvent) => void)[] = []
  const lastSeenMsByPeer = new Map<string, number>()

  function dispatchEvent(event: BusEvent) {
    for (const listener of listeners) listener(event)
  }

  const channel = await openPeerChannel(databaseUrl, logger, {
    onBatch({ originId, events }) {
      lastSeenMsByPeer.set(originId, performance.now())
      events.forEach(dispatchEvent)
    },
    onReconnect: () => publish({ kind: "resync" }),
  })
  const sendToPeers = createBatcher(async (groups: BusEvent[][]) => {
    await channel.sendEvents(groups.flat())
    await sleep(BATCH_INTERVAL_MS)
  })

  function publish(event: BusEvent) {
    dispatchEvent(event)
    void sendToPeers([event])
  }

  function exchangeHeartbeats() {
    void sendToPeers([])
    for (const [originId, lastSeenMs] of lastSeenMsByPeer) {
      if (performance.now() - lastSeenMs < PEER_TIMEOUT_MS) continue
      lastSeenMsByPeer.delete(originId)
      dispatchEvent({ kind: "resync" })
    }
  }

  const heartbeatTimer = setInterval(exchangeHeartbeats, HEARTBEAT_INTERVAL_MS)
  publish({ kind: "resync" })

  return {
    publish,
    publishToPeers: (event) => void sendToPeers([event]),
    subscribe: (listener) => listeners.push(listener),
    async close() {
      clearInterval(heartbeatTimer)
      await sendToPeers([])
      await channel.close()
    },
  }
}
