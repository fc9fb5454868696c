import { EmptyState } from "components/EmptyState/EmptyState"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import type { InboxFilters } from "../useInboxFilters"

export function InboxEmptyState({ filters }: { filters: InboxFilters }) {
  const { t } = useTranslation("office")
  const navigation = useAppNavigation()
  const { isSearching, status, area } = filters

  function resetFilters() {
    filters.setStatus("open")
    filters.setArea(undefined)
  }

  if (isSearching) {
    return (
      <EmptyState
        picture="search"
        title={t("inbox.noMatch")}
        message={t("inbox.noMatchHint")}
      />
    )
  }
  if (status === "open" && !area) {
    return (
      <EmptyState
        picture="inbox"
        title={t("inbox.empty")}
        message={t("inbox.emptyHint")}
        action={{
          label: t("inbox.takeCall"),
          onPress: () => navigation.navigate("PhonedInRequest"),
        }}
      />
    )
  }
  return (
    <EmptyState
      picture="inbox"
      title={t(
        status === "needs_us" ? "inbox.nothingToAnswer" : "inbox.emptyFilter"
      )}
      action={{ label: t("inbox.showOpen"), onPress: resetFilters }}
    />
  )
}
