import type pg from "pg"

export async function listenForBatches(client: pg.Client): Promise<void> {
  await client.query("LISTEN live_events")
}

/** One statement is one transaction, so listeners receive `payloads` together and in order. */
export async function notifyListeners(
  client: pg.Client,
  payloads: string[]
): Promise<void> {
  await client.query({
    name: "notify_listeners",
    text: "SELECT pg_notify('live_events', payload) FROM unnest($1::text[]) AS payload",
    values: [payloads],
  })
}
