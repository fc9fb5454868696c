import { randomUUID } from "node:crypto"
import type { CustomerLookup, ParsedRouteInput, Role } from "@fusewell/contract"
import { selectAddresses } from "../../accounts/addresses/queries"
import type { UserContext } from "../../context"
import type { Transaction } from "../../db/database"
import { ApiError } from "../../http/ApiError"
import {
  selectAccountByPhone,
  upsertCallerAccount,
  type Caller,
} from "./queries"

function assertCustomerRole({ role }: { role: Role }) {
  if (role !== "customer") {
    throw new ApiError("phone_in_use", "phone belongs to a staff account")
  }
}

export async function lookUpCustomer(
  { db }: UserContext,
  { body }: ParsedRouteInput<"lookUpCustomer">
): Promise<CustomerLookup> {
  const account = await selectAccountByPhone(db, body.phone)
  if (!account) return { customer: null, addresses: [] }
  assertCustomerRole(account)
  return {
    customer: account.customer,
    addresses: await selectAddresses(db, account.customer.id),
  }
}

/** A new account takes the language of the staff member who spoke to the caller. */
export async function findOrCreateCustomer(
  { actor, now }: UserContext,
  tx: Transaction,
  { phone, fullName }: Omit<Caller, "language">
): Promise<{ id: string; isCreated: boolean }> {
  const newUserId = randomUUID()
  const account = await upsertCallerAccount(
    tx,
    newUserId,
    { phone, fullName, language: actor.language },
    now
  )
  assertCustomerRole(account)
  return { id: account.id, isCreated: account.id === newUserId }
}
