import { useMemo } from "react"
import { useTranslation } from "react-i18next"
import { createRequestWording } from "utils/requestWording"
import { useCurrentUser } from "./useCurrentUser"
import { useFirm } from "./useFirm"
import { useFormat } from "./useFormat"

/** Words a request's status and history for the signed-in user's role and language. */
export function useRequestWording() {
  const { t } = useTranslation(["requests", "common"])
  const format = useFormat()
  const viewer = useCurrentUser()
  const currency = useFirm()?.currency
  return useMemo(
    () => createRequestWording({ t, format, viewer, currency }),
    [t, format, viewer, currency]
  )
}
