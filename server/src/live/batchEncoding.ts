import type { BusEvent } from "./events"

// A NOTIFY payload holds fewer than 8000 bytes, the header included.
const CHUNK_LENGTH = 7900

export interface EventBatch {
  originId: string
  events: BusEvent[]
}

/** Splits `batch` into payloads of the form `originId:remainingChunkCount:base64`. */
export function encodeBatch({ originId, events }: EventBatch): string[] {
  const encoded = Buffer.from(JSON.stringify(events)).toString("base64")
  const chunkCount = Math.ceil(encoded.length / CHUNK_LENGTH)
  return Array.from({ length: chunkCount }, (_, index) => {
    const chunk = encoded.slice(
      index * CHUNK_LENGTH,
      (index + 1) * CHUNK_LENGTH
    )
    return `${originId}:${chunkCount - index - 1}:${chunk}`
  })
}

/** Returns a decoder that yields a batch at its last payload, and skips those of `ownOriginId`. */
export function createBatchDecoder(
  ownOriginId: string
): (payload: string) => EventBatch | undefined {
  let encoded = ""
  return function decodePayload(payload) {
    if (payload.startsWith(ownOriginId)) return undefined
    const [originId = "", remainingChunkCount, chunk = ""] = payload.split(":")
    encoded += chunk
    if (remainingChunkCount !== "0") return undefined

    const json = Buffer.from(encoded, "base64").toString()
    encoded = ""
    return { originId, events: JSON.parse(json) as BusEvent[] }
  }
}
