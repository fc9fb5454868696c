import { useRef } from "react"
import { v4 as createUuid } from "uuid"

/** Returns a function that adds a `clientId` to `fields`, reusing it when a failed call is retried unchanged. */
export function useClientId() {
  const attemptRef = useRef<{ serializedFields: string; clientId: string }>(
    null
  )

  return async function withClientId<Fields extends object, Result>(
    fields: Fields,
    send: (body: Fields & { clientId: string }) => Promise<Result>
  ): Promise<Result> {
    const serializedFields = JSON.stringify(fields)
    if (attemptRef.current?.serializedFields !== serializedFields) {
      attemptRef.current = { serializedFields, clientId: createUuid() }
    }
    const result = await send({
      ...fields,
      clientId: attemptRef.current.clientId,
    })
    attemptRef.current = null
    return result
  }
}
