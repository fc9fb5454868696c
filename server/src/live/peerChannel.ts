import { randomUUID } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"
import pg from "pg"
import type { Logger } from "pino"
import {
  createBatchDecoder,
  encodeBatch,
  type EventBatch,
} from "./batchEncoding"
import type { BusEvent } from "./events"
import { listenForBatches, notifyListeners } from "./queries"

const RECONNECT_DELAY_MS = 500
const OPERATION_TIMEOUT_MS = 10_000

interface PeerListener {
  onBatch(batch: EventBatch): void
  /** Called after each reconnect: batches may have been lost in both directions. */
  onReconnect(): void
}

export interface PeerChannel {
  /** Never rejects: a failure drops the connection, and `onReconnect` follows. */
  sendEvents(events: BusEvent[]): Promise<void>
  close(): Promise<void>
}

/** Opens a self-reconnecting LISTEN/NOTIFY connection to the other server processes. */
export async function openPeerChannel(
  databaseUrl: string,
  logger: Logger,
  listener: PeerListener
): Promise<PeerChannel> {
  const originId = randomUUID()
  let activeClient: pg.Client | undefined
  let reconnection: Promise<void> | undefined
  let isClosed = false

  async function connectClient() {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: OPERATION_TIMEOUT_MS,
      query_timeout: OPERATION_TIMEOUT_MS,
    })
    const decodePayload = createBatchDecoder(originId)
    client.on("error", (error) => replaceClient(client, error))
    client.on("notification", ({ payload = "" }) => {
      const batch = decodePayload(payload)
      if (batch) listener.onBatch(batch)
    })
    try {
      await client.connect()
      await listenForBatches(client)
      activeClient = client
    } catch (error) {
      void client.end()
      throw error
    }
  }

  async function reconnectClient() {
    while (!isClosed && !activeClient) {
      await sleep(RECONNECT_DELAY_MS)
      await connectClient().catch((error: unknown) =>
        logger.debug({ err: error }, "event listener not reconnected")
      )
    }
    if (!isClosed) listener.onReconnect()
  }

  function replaceClient(client: pg.Client, error: unknown) {
    if (client !== activeClient) return
    logger.warn({ err: error }, "event listener lost")
    activeClient = undefined
    void client.end()
    reconnection = reconnectClient()
  }

  await connectClient()
  return {
    async sendEvents(events) {
      const client = activeClient
      if (!client) return
      await notifyListeners(client, encodeBatch({ originId, events })).catch(
        (error: unknown) => replaceClient(client, error)
      )
    },
    async close() {
      isClosed = true
      await reconnection
      await activeClient?.end()
    },
  }
}
