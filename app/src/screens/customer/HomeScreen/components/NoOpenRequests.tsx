import { EmptyState } from "components/EmptyState/EmptyState"
import { useTranslation } from "react-i18next"

export function NoOpenRequests({ hasHistory }: { hasHistory: boolean }) {
  const { t } = useTranslation("requests")
  return (
    <EmptyState
      isCompact
      picture="requests"
      title={t(hasHistory ? "home.noneOpen" : "home.empty")}
      message={t("home.emptyHint")}
    />
  )
}
