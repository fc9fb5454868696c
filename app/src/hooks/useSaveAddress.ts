import type { addressFieldsSchema } from "@fusewell/contract"
import { useRef } from "react"
import {
  useCreateAddressMutation,
  useUpdateAddressMutation,
} from "services/api/accountApi"
import { v4 as createUuid } from "uuid"
import type * as z from "zod"

/** Returns a function that updates `addressId` or, without it, creates one address however often it is retried. */
export function useSaveAddress(addressId?: string) {
  const [createAddress] = useCreateAddressMutation()
  const [updateAddress] = useUpdateAddressMutation()
  const clientIdRef = useRef<string>(undefined)

  return async function saveAddress(
    body: z.output<typeof addressFieldsSchema>
  ): Promise<void> {
    let id = addressId
    if (!id) {
      const isRetry = clientIdRef.current !== undefined
      const clientId = (clientIdRef.current ??= createUuid())
      id = (await createAddress({ body: { ...body, clientId } }).unwrap()).id
      // A repeated `clientId` returns the first attempt's fields, which the user may have edited since.
      if (!isRetry) return
    }
    await updateAddress({ params: { id }, body }).unwrap()
  }
}
