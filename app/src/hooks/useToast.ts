import { useToastActions } from "components/Toast/useToastActions"
import { useMemo } from "react"
import { useErrorMessage } from "./useErrorMessage"

export function useToast() {
  const { showToast, hideToast } = useToastActions()
  const getErrorMessage = useErrorMessage()
  return useMemo(
    () => ({
      showToast,
      hideToast,
      showError: (error: unknown) =>
        showToast({ tone: "accent", title: getErrorMessage(error) }),
    }),
    [showToast, hideToast, getErrorMessage]
  )
}
