import { idSchema } from "@fusewell/contract"
import type { EngineContext } from "services/engine/types"
import { createAccountRecords } from "services/storage/accountRecords"
import * as z from "zod"

const draftRecordSchema = z.object({
  value: z.unknown(),
  /** The customer that a staff member's draft is about. */
  customerId: idSchema.optional(),
})

/** Drafts bypass the store: a keystroke writes one small record and renders nothing. */
export function createDrafts({ services, store }: EngineContext) {
  const records = createAccountRecords(
    services.storage,
    "draft",
    draftRecordSchema
  )

  function readDraft<Schema extends z.ZodType>(
    key: string,
    schema: Schema
  ): z.output<Schema> | undefined {
    const record = records.read(key)
    return record && schema.safeParse(record.value).data
  }

  function listDrafts<Schema extends z.ZodType>(
    keyPrefix: string,
    schema: Schema
  ): z.output<Schema>[] {
    return records
      .listKeys()
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => readDraft(key, schema))
      .filter((draft) => draft !== undefined)
  }

  function saveDraft(key: string, value: unknown, customerId?: string): void {
    // A screen that unmounts after the wipe must leave nothing behind.
    if (store.getState().session.dataOwnerId === null) return
    records.write(key, { value, customerId })
  }

  function forgetCustomers(customerIds: string[]): void {
    for (const key of records.listKeys()) {
      const customerId = records.read(key)?.customerId
      if (customerId && customerIds.includes(customerId)) records.remove(key)
    }
  }

  return {
    readDraft,
    listDrafts,
    saveDraft,
    clearDraft: records.remove,
    forgetCustomers,
  }
}
