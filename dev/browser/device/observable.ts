import { useSyncExternalStore } from "react"

export interface Observable<Value> {
  get(): Value
  set(value: Value): void
  /** Calls `listener` after each change. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void
}

export function createObservable<Value>(
  initialValue: Value
): Observable<Value> {
  const listeners = new Set<() => void>()
  let currentValue = initialValue

  return {
    get: () => currentValue,
    set(value) {
      if (value === currentValue) return
      currentValue = value
      for (const listener of listeners) listener()
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}

/** Keeps the value in `localStorage`, whose events carry changes between the panel and the phones. */
export function createPersistentObservable<Value>(
  key: string,
  defaultValue: Value
): Observable<Value> {
  function readValue(): Value {
    const json = localStorage.getItem(key)
    return json === null ? defaultValue : (JSON.parse(json) as Value)
  }

  const observable = createObservable(readValue())
  addEventListener("storage", (event) => {
    if (event.key === key) observable.set(readValue())
  })

  return {
    ...observable,
    set(value) {
      localStorage.setItem(key, JSON.stringify(value))
      observable.set(value)
    },
  }
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get)
}
