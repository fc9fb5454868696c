import {
  isDomesticPhone,
  type CodeReceipt,
  type Language,
  type ParsedRouteInput,
} from "@fusewell/contract"
import { selectUserByPhone } from "../accounts/profile/queries"
import type { ServerContext } from "../context"
import type { FirmRecord } from "../firm/queries"
import { createQuota, type Quota } from "../quotas/quota"
import {
  composeCodeMail,
  composeSignInText,
  requireMailSender,
} from "./codes/codeMessages"
import { createSignInSubject } from "./codes/codeSubject"
import {
  generateCode,
  reserveSend,
  sendCode,
  storeCode,
} from "./codes/sendCode"
import { getNetworkId } from "./networkId"

interface CodeRequest {
  phone: string
  language: Language
  firm: FirmRecord
  quotas: Quota[]
}

/** Never reads the account, so nothing in the reply can depend on it. */
function sendCodeByText(
  context: ServerContext,
  { phone, language, firm, quotas }: CodeRequest
) {
  const textQuotas = isDomesticPhone(phone, firm.country)
    ? quotas
    : [...quotas, createQuota(context, "foreignCodesPerDay")]
  return sendCode(context, createSignInSubject(phone), textQuotas, (code) =>
    context.smsSender.sendSms(
      composeSignInText({ to: phone, code, language, firm })
    )
  )
}

async function sendCodeByMail(
  context: ServerContext,
  { phone, language, firm, quotas }: CodeRequest
) {
  const mailSender = requireMailSender(context)
  const subject = createSignInSubject(phone)

  async function mailConfirmedAddress() {
    const user = await selectUserByPhone(context.db, phone)
    if (!user?.email || !user.isEmailConfirmed) return
    const code = generateCode()
    await storeCode(context, subject, code)
    await mailSender.sendMail(
      composeCodeMail("signInMail", { to: user.email, code, language, firm })
    )
  }

  const receipt = await reserveSend(context, subject, quotas)
  // Not awaited: its duration or failure would reveal that a confirmed address exists.
  mailConfirmedAddress().catch((error: unknown) =>
    context.logger.error({ err: error }, "one-time code not delivered")
  )
  return receipt
}

export async function requestCode(
  context: ServerContext,
  {
    body,
    clientAddress,
  }: ParsedRouteInput<"requestCode"> & { clientAddress: string }
): Promise<CodeReceipt> {
  const firm = await context.getFirm()
  const request: CodeRequest = {
    phone: body.phone,
    language: body.language ?? "en",
    firm,
    quotas: [
      createQuota(context, "codesPerRecipientPerDay", body.phone),
      createQuota(
        context,
        "codesPerNetworkPerHour",
        getNetworkId(clientAddress)
      ),
    ],
  }
  return body.channel === "email"
    ? sendCodeByMail(context, request)
    : sendCodeByText(context, request)
}
