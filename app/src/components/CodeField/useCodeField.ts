import { oneTimeCodeSchema } from "@fusewell/contract"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useErrorMessage } from "hooks/useErrorMessage"
import { useState } from "react"
import { toApiError } from "services/api/ApiError"

/** Calls `verifyCode` as soon as the code is complete. A refused code is cleared, and one that got no reply is kept. */
export function useCodeField(verifyCode: (code: string) => Promise<unknown>) {
  const getErrorMessage = useErrorMessage()
  const [code, setCode] = useState("")
  const { runAction, isBusy, error, clearError } = useAsyncAction(
    async (completeCode: string) => {
      try {
        await verifyCode(completeCode)
      } catch (verifyError) {
        if (toApiError(verifyError).code !== "network_error") setCode("")
        throw verifyError
      }
    }
  )

  function changeCode(nextCode: string) {
    setCode(nextCode)
    clearError()
    if (nextCode !== code && oneTimeCodeSchema.safeParse(nextCode).success) {
      void runAction(nextCode)
    }
  }

  return {
    fieldProps: {
      value: code,
      onChange: changeCode,
      error: error ? getErrorMessage(error) : null,
    },
    isComplete: oneTimeCodeSchema.safeParse(code).success,
    isVerifying: isBusy,
    submitCode: () => runAction(code),
    clearCode: () => changeCode(""),
  }
}
