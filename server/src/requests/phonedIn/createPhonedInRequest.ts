import type { ParsedRouteInput, RequestDetail } from "@fusewell/contract"
import { addAddress } from "../../accounts/addresses/createAddress"
import type { UserContext } from "../../context"
import type { Transaction } from "../../db/database"
import { createRequestOnce } from "../create/createRequest"
import { storeRequestWithPhotos } from "../create/storeRequest"
import { findOrCreateCustomer } from "./callerAccount"

type PhonedInInput = ParsedRouteInput<"createPhonedInRequest">

async function storePhonedInRequest(
  context: UserContext,
  tx: Transaction,
  body: PhonedInInput["body"]
) {
  const customer = await findOrCreateCustomer(context, tx, body)
  const address = body.address && {
    ...body.address,
    accessNotes: body.address.accessNotes ?? "",
  }
  // A known customer's saved addresses are theirs to edit, so only the request keeps this one.
  const savedAddress =
    address && customer.isCreated
      ? await addAddress(tx, customer.id, address, context.now)
      : undefined

  return storeRequestWithPhotos(context, tx, {
    ...body,
    customerId: customer.id,
    address,
    addressId: savedAddress?.id ?? body.addressId,
  })
}

export function createPhonedInRequest(
  context: UserContext,
  { body }: PhonedInInput
): Promise<RequestDetail> {
  return createRequestOnce(context, body.clientId, () =>
    context.db.runTransaction((tx) => storePhonedInRequest(context, tx, body))
  )
}
