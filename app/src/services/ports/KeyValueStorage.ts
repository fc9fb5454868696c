/** Synchronous, encrypted storage: a value is durable when `setItem` returns. */
export interface KeyValueStorage {
  getItem(key: string): string | null
  setItem(key: string, value: string): void
  removeItem(key: string): void
  listKeys(): string[]
}
