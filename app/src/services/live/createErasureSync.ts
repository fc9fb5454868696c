import { idSchema } from "@fusewell/contract"
import { callRoute } from "services/api/callRoute"
import type {
  AccountService,
  EngineContext,
  SyncTrigger,
} from "services/engine/types"
import { createAccountRecords } from "services/storage/accountRecords"
import {
  listCacheEntries,
  removeUnusedEntry,
  resetEntry,
} from "store/cache/cacheEntries"
import * as z from "zod"
import type { Connection } from "./createConnection"

const HANDLED_KEY = "handled"

/** These replies can hold a customer's data without holding the customer's id. */
const UNATTRIBUTED_ENDPOINTS = ["getOfficeDetail", "listMessages"]

const recordIdsSchema = z.object({
  id: idSchema,
  threadId: idSchema.optional(),
})

interface CustomerDataHolder {
  forgetCustomers(customerIds: string[]): void | Promise<void>
}

function mentionsAny(value: unknown, ids: string[]): boolean {
  const text = JSON.stringify(value ?? null)
  return ids.some((id) => text.includes(id))
}

/** Makes a staff device drop what it holds of deleted customers. `holders` run in order. */
export function createErasureSync(
  { services, store, http }: EngineContext,
  connection: Connection,
  holders: CustomerDataHolder[]
): AccountService {
  const records = createAccountRecords(
    services.storage,
    "erasures",
    z.array(idSchema)
  )

  function dropCacheEntries(customerIds: string[]): void {
    const entries = listCacheEntries(store.getState())
    const attributed = entries.filter(({ data }) =>
      mentionsAny(data, customerIds)
    )
    const recordIds = attributed.flatMap(({ data }) =>
      Object.values<string>(recordIdsSchema.safeParse(data).data ?? {})
    )
    for (const entry of entries) {
      const isRelated = mentionsAny(entry.originalArgs, recordIds)
      if (isRelated || attributed.includes(entry)) {
        store.dispatch(resetEntry(entry))
      } else if (UNATTRIBUTED_ENDPOINTS.includes(entry.endpointName ?? "")) {
        store.dispatch(removeUnusedEntry(entry))
      }
    }
  }

  async function forgetCustomers(customerIds: string[]): Promise<void> {
    dropCacheEntries(customerIds)
    for (const holder of holders) await holder.forgetCustomers(customerIds)
  }

  /** Without `handledIds`, the device is new and one page covers all that it can hold. */
  async function fetchErasedIds(handledIds: string[] | undefined) {
    const pages: string[][] = []
    let cursor: string | undefined
    do {
      const page = await callRoute(http, "listErasures", { query: { cursor } })
      const ids = page.items.map(({ customerId }) => customerId)
      pages.push(ids)
      if (!handledIds || ids.some((id) => handledIds.includes(id))) break
      cursor = page.nextCursor ?? undefined
    } while (cursor)
    return pages
  }

  async function sync(trigger: SyncTrigger): Promise<void> {
    const isStaff = store.getState().session.user?.role === "staff"
    if (!isStaff || trigger !== "reconnect") return

    const handledIds = records.read(HANDLED_KEY)
    const pages = await fetchErasedIds(handledIds)
    const newIds = pages.flat().filter((id) => !handledIds?.includes(id))
    if (newIds.length > 0) await forgetCustomers(newIds)
    records.write(HANDLED_KEY, pages[0] ?? [])
  }

  connection.subscribe((frame) => {
    if (frame.type !== "customer:erased") return
    // After a failure, the next reconnect finds the id in the server's list.
    void Promise.allSettled([forgetCustomers([frame.customerId])])
  })

  return { sync }
}
