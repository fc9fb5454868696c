import { computeDeadline } from "hooks/useCountdown"
import { useDisclosure } from "hooks/useDisclosure"
import { useToast } from "hooks/useToast"
import { useState } from "react"
import { useSendEmailCodeMutation } from "services/api/accountApi"
import { toApiError } from "services/api/ApiError"

/** Mails a confirmation code, and opens the sheet that takes it. */
export function useEmailCode() {
  const { showError } = useToast()
  const sheet = useDisclosure()
  const [sendEmailCode, { isLoading }] = useSendEmailCodeMutation()
  const [resendDeadlineMs, setResendDeadlineMs] = useState(0)

  async function sendCode() {
    try {
      const { resendAfter } = await sendEmailCode().unwrap()
      setResendDeadlineMs(computeDeadline(resendAfter))
    } catch (error) {
      const { code, retryAfter } = toApiError(error)
      if (code !== "resend_too_soon") return showError(error)
      setResendDeadlineMs(computeDeadline(retryAfter))
    }
    sheet.open()
  }

  return { sheet, resendDeadlineMs, isSending: isLoading, sendCode }
}

export type EmailCode = ReturnType<typeof useEmailCode>
