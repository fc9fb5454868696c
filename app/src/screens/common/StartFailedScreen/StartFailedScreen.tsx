import { EmptyState } from "components/EmptyState/EmptyState"
import { ScrollScreen } from "components/ScrollScreen/ScrollScreen"
import { useTranslation } from "react-i18next"

export function StartFailedScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(["errors", "common"])
  return (
    <ScrollScreen>
      <EmptyState
        picture="offline"
        title={t("startFailed.title")}
        message={t("startFailed.message")}
        action={{ label: t("common:actions.retry"), onPress: onRetry }}
      />
    </ScrollScreen>
  )
}
