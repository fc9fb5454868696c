import { LIMITS, type Address, type ParsedRouteInput } from "@fusewell/contract"
import type { UserContext } from "../../context"
import type { Transaction } from "../../db/database"
import { ApiError } from "../../http/ApiError"
import { lockProfile } from "../profile/readProfile"
import { publishAccountChange } from "../publishAccountChange"
import {
  clearDefaultAddress,
  insertAddress,
  selectAddressByClientId,
  selectAddresses,
  type NewAddress,
} from "./queries"

/** Adds an address to the account of `userId`. The first one becomes the default. */
export async function addAddress(
  tx: Transaction,
  userId: string,
  address: NewAddress,
  now: Date
): Promise<Address> {
  await lockProfile(tx, userId)
  const firstResult =
    address.clientId &&
    (await selectAddressByClientId(tx, userId, address.clientId))
  if (firstResult) return firstResult

  const addressCount = (await selectAddresses(tx, userId)).length
  if (addressCount >= LIMITS.maxAddresses) {
    throw new ApiError(
      "limit_reached",
      `An account holds at most ${LIMITS.maxAddresses} addresses`
    )
  }
  if (address.isDefault) await clearDefaultAddress(tx, userId)

  publishAccountChange(tx, userId)
  const isDefault = address.isDefault || addressCount === 0
  return insertAddress(tx, userId, { ...address, isDefault }, now)
}

export function createAddress(
  { db, actor, now }: UserContext,
  { body }: ParsedRouteInput<"createAddress">
): Promise<Address> {
  return db.runTransaction((tx) => addAddress(tx, actor.id, body, now))
}
