import type { User } from "@fusewell/contract"
import type { UserContext } from "../../context"
import type { Transaction } from "../../db/database"
import { ApiError } from "../../http/ApiError"
import { selectUser, selectUserForUpdate } from "./queries"

function requireAccount(user: User | undefined): User {
  if (!user) throw new ApiError("unauthenticated", "The account was deleted")
  return user
}

export async function getProfile({ db, actor }: UserContext): Promise<User> {
  return requireAccount(await selectUser(db, actor.id))
}

/** Serializes changes to the caller's account, with each other and with its deletion. */
export async function lockProfile(
  tx: Transaction,
  userId: string
): Promise<User> {
  return requireAccount(await selectUserForUpdate(tx, userId))
}
