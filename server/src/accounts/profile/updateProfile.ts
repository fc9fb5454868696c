import type { ParsedRouteInput, User } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { publishStaffChange } from "../../staff/publishStaffChange"
import { publishAccountChange } from "../publishAccountChange"
import { updateUser } from "./queries"
import { lockProfile } from "./readProfile"

export function updateProfile(
  { db, actor }: UserContext,
  { body }: ParsedRouteInput<"updateMe">
): Promise<User> {
  return db.runTransaction(async (tx) => {
    const previous = await lockProfile(tx, actor.id)
    const isEmailKept =
      body.email === undefined || body.email === previous.email
    const user: User = {
      ...previous,
      ...body,
      isNew: previous.isNew && body.fullName === undefined,
      isEmailConfirmed: previous.isEmailConfirmed && isEmailKept,
    }
    await updateUser(tx, user)

    publishAccountChange(tx, user.id)
    if (user.role === "staff" && user.fullName !== previous.fullName) {
      publishStaffChange(tx)
    }
    return user
  })
}
