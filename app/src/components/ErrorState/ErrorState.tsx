import { EmptyState } from "components/EmptyState/EmptyState"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useErrorMessage } from "hooks/useErrorMessage"
import { useTranslation } from "react-i18next"
import { useAppNavigation } from "navigation/useAppNavigation"
import { toApiError } from "services/api/ApiError"

interface ErrorStateProps {
  error: unknown
  onRetry: () => void
  isCompact?: boolean
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const getErrorMessage = useErrorMessage()
  const message = getErrorMessage(error)
  const { code } = toApiError(error)
  useAnnouncement(message)

  // A retry cannot bring a deleted record back.
  if (code === "not_found") {
    return (
      <EmptyState
        picture="search"
        title={t("errorState.gone")}
        message={message}
        action={{
          label: t("actions.close"),
          onPress: () => navigation.popTo("Tabs"),
        }}
        isCompact={isCompact}
      />
    )
  }
  return (
    <EmptyState
      picture="offline"
      title={t(
        code === "network_error" ? "errorState.offline" : "errorState.failed"
      )}
      message={message}
      action={{ label: t("actions.retry"), onPress: onRetry }}
      isCompact={isCompact}
    />
  )
}
