import { useCallback } from "react"
import { useTranslation } from "react-i18next"
import { toApiError } from "services/api/ApiError"

/** Returns a function that gives the user's sentence for any thrown or returned error. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation("errors")
  return useCallback((error) => t(toApiError(error).code), [t])
}
