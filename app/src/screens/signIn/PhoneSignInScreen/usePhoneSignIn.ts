import { parsePhone, requestCodeSchema } from "@fusewell/contract"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useSession } from "hooks/useSession"
import { useZodForm } from "hooks/useZodForm"
import type { CodeChannel } from "navigation/types"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useWatch } from "react-hook-form"
import { toApiError } from "services/api/ApiError"
import { useSignInLock } from "../SignInLock/SignInLockProvider"

const phoneFormSchema = requestCodeSchema.pick({ phone: true })

export function usePhoneSignIn() {
  const navigation = useAppNavigation()
  const { requestCode } = useSession()
  const { control, handleSubmit } = useZodForm(phoneFormSchema, {
    defaultValues: { phone: "" },
  })
  const phone = useWatch({ control, name: "phone" })
  const lock = useSignInLock(phone)

  const { runAction, isBusy, error } = useAsyncAction(
    async (channel: CodeChannel) => {
      try {
        const { resendAfter } = await requestCode({ phone, channel })
        navigation.navigate("CodeEntry", { phone, channel, resendAfter })
      } catch (requestError) {
        const { code, retryAfter = 0 } = toApiError(requestError)
        if (code !== "resend_too_soon") return lock.catchLock(requestError)
        // The code sent moments ago is still valid.
        navigation.navigate("CodeEntry", { phone, resendAfter: retryAfter })
      }
    }
  )

  /** An operator's code also lifts the server's lock. */
  function enterExistingCode() {
    lock.clearLock()
    navigation.navigate("CodeEntry", { phone, resendAfter: 0 })
  }

  return {
    control,
    lock,
    error,
    isSending: isBusy,
    isPhoneValid: parsePhone(phone) !== null,
    hasDeliveryFailed: toApiError(error).code === "delivery_failed",
    sendCode: (channel: CodeChannel) =>
      handleSubmit(() => runAction(channel))(),
    enterExistingCode,
  }
}
