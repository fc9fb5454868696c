import { EmptyState } from "components/EmptyState/EmptyState"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useErrorMessage } from "hooks/useErrorMessage"
import { useTranslation } from "react-i18next"
import { toApiError } from "services/api/ApiError"

interface ErrorStateProps {
  error: unknown
  onRetry: () => void
  isCompact?: boolean
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const message = getErrorMessage(error)
  const { code } = toApiError(error)
  useAnnouncement(message)
  return (
    <EmptyState
      picture={code === "not_found" ? "search" : "offline"}
      title={t(
        code === "network_error" ? "errorState.offline" : "errorState.failed"
      )}
      message={message}
      action={{ label: t("actions.retry"), onPress: onRetry }}
      isCompact={isCompact}
    />
  )
}
