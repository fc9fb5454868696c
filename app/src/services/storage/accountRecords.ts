import type { KeyValueStorage } from "services/ports/KeyValueStorage"
import type * as z from "zod"

const ACCOUNT_PREFIX = "account:"

/** A collection of JSON records that belongs to the signed-in account and is wiped with it. */
export function createAccountRecords<Schema extends z.ZodType>(
  storage: KeyValueStorage,
  collection: string,
  schema: Schema
) {
  return createRecords(storage, `${ACCOUNT_PREFIX}${collection}:`, schema)
}

/** A collection of JSON records whose keys start with `prefix`. */
export function createRecords<Schema extends z.ZodType>(
  storage: KeyValueStorage,
  prefix: string,
  schema: Schema
) {
  /** Returns undefined for a missing record and for one that `schema` rejects. */
  function read(key: string): z.output<Schema> | undefined {
    const text = storage.getItem(prefix + key)
    if (text === null) return undefined
    try {
      return schema.parse(JSON.parse(text))
    } catch {
      return undefined
    }
  }

  function write(key: string, value: z.output<Schema>): void {
    storage.setItem(prefix + key, JSON.stringify(value))
  }

  function remove(key: string): void {
    storage.removeItem(prefix + key)
  }

  function listKeys(): string[] {
    return storage
      .listKeys()
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length))
  }

  function readAll(): z.output<Schema>[] {
    return listKeys()
      .map(read)
      .filter((value) => value !== undefined)
  }

  return { read, write, remove, listKeys, readAll }
}

export function removeAccountRecords(storage: KeyValueStorage): void {
  for (const key of storage.listKeys()) {
    if (key.startsWith(ACCOUNT_PREFIX)) storage.removeItem(key)
  }
}

export function isMentionedInAccountRecords(
  storage: KeyValueStorage,
  id: string
): boolean {
  return storage
    .listKeys()
    .filter((key) => key.startsWith(ACCOUNT_PREFIX))
    .some((key) => storage.getItem(key)?.includes(id))
}
