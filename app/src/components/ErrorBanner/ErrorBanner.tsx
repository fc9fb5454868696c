import { Banner } from "components/Banner/Banner"
import { useErrorMessage } from "hooks/useErrorMessage"
import { useTranslation } from "react-i18next"

interface ErrorBannerProps {
  error: unknown
  onRetry?: () => void
  className?: string
}

/** Explains a failed call, and renders nothing while `error` is empty. */
export function ErrorBanner({ error, onRetry, className }: ErrorBannerProps) {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  if (!error) return null
  return (
    <Banner
      tone="accent"
      className={className}
      message={getErrorMessage(error)}
      action={onRetry && { label: t("actions.retry"), onPress: onRetry }}
    />
  )
}
