import { useCodeField } from "components/CodeField/useCodeField"
import { useAsyncAction } from "hooks/useAsyncAction"
import { computeDeadline } from "hooks/useCountdown"
import { useSession } from "hooks/useSession"
import { useToast } from "hooks/useToast"
import type { CodeChannel, RootStackParamList } from "navigation/types"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useSignInLock } from "../SignInLock/SignInLockProvider"

export function useCodeEntry({
  phone,
  ...params
}: RootStackParamList["CodeEntry"]) {
  const { t } = useTranslation("signIn")
  const { showToast } = useToast()
  const { requestCode, verifyCode } = useSession()
  const lock = useSignInLock(phone)
  const [channel, setChannel] = useState(params.channel)
  const [resendDeadlineMs, setResendDeadlineMs] = useState(() =>
    computeDeadline(params.resendAfter)
  )

  const codeField = useCodeField(async (code): Promise<void> => {
    try {
      await verifyCode({ phone, code })
    } catch (error) {
      lock.catchLock(error)
      codeField.clearCode()
    }
  })

  const resend = useAsyncAction(async (nextChannel: CodeChannel) => {
    const receipt = await requestCode({ phone, channel: nextChannel }).catch(
      lock.catchLock
    )
    if (!receipt) return
    setChannel(nextChannel)
    setResendDeadlineMs(computeDeadline(receipt.resendAfter))
    codeField.clearCode()
    if (nextChannel === "sms") showToast({ title: t("code.resent") })
  })

  return { channel, codeField, lock, resend, resendDeadlineMs }
}
