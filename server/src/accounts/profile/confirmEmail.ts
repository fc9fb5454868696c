import type { CodeReceipt, ParsedRouteInput, User } from "@fusewell/contract"
import {
  composeCodeMail,
  requireMailSender,
} from "../../auth/codes/codeMessages"
import type { CodeSubject } from "../../auth/codes/codeSubject"
import { redeemCode } from "../../auth/codes/redeemCode"
import { sendCode } from "../../auth/codes/sendCode"
import type { UserContext } from "../../context"
import { ApiError } from "../../http/ApiError"
import { createQuota } from "../../quotas/quota"
import { publishAccountChange } from "../publishAccountChange"
import { updateUser } from "./queries"
import { getProfile, lockProfile } from "./readProfile"

function createEmailSubject({ id, email }: User): CodeSubject {
  if (!email) {
    throw new ApiError("invalid_status", "The account has no e-mail address")
  }
  return { ownerId: id, recipient: email }
}

export async function sendEmailCode(
  context: UserContext
): Promise<CodeReceipt> {
  const { actor, firm } = context
  const user = await getProfile(context)
  if (user.isEmailConfirmed) {
    throw new ApiError(
      "invalid_status",
      "The e-mail address is already confirmed"
    )
  }
  const subject = createEmailSubject(user)
  const mailSender = requireMailSender(context)

  const quota = createQuota(context, "codesPerRecipientPerDay", actor.id)
  return sendCode(context, subject, [quota], (code) =>
    mailSender.sendMail(
      composeCodeMail("confirmationMail", {
        to: subject.recipient,
        code,
        language: user.language,
        firm,
      })
    )
  )
}

export async function confirmEmail(
  context: UserContext,
  { body }: ParsedRouteInput<"confirmEmail">
): Promise<User> {
  const profile = await getProfile(context)
  // A retry after a lost reply finds its code already used.
  if (profile.isEmailConfirmed) return profile

  return redeemCode(
    context,
    createEmailSubject(profile),
    body.code,
    async (tx) => {
      const user = {
        ...(await lockProfile(tx, profile.id)),
        isEmailConfirmed: true,
      }
      if (user.email !== profile.email) {
        throw new ApiError("stale_update", "The e-mail address has changed")
      }
      await updateUser(tx, user)
      publishAccountChange(tx, user.id)
      return user
    }
  )
}
