import {
  OPEN_STATUSES,
  CLOSED_STATUSES,
  type RequestFilter,
} from "@fusewell/contract"
import { AreaArt } from "components/AreaArt/AreaArt"
import { ChipGroup } from "components/ChipGroup/ChipGroup"
import { IconButton } from "components/IconButton/IconButton"
import { Text } from "components/Text/Text"
import { useDisclosure } from "hooks/useDisclosure"
import X from "lucide-react-native/icons/x"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useCountRequestsQuery } from "services/api/requestApi"
import type { InboxFilters } from "../useInboxFilters"
import { AreaFilterSheet } from "./AreaFilterSheet"
import { InboxSearchField } from "./InboxSearchField"

const BROWSING_FILTERS: RequestFilter[] = [
  "open",
  "needs_us",
  ...OPEN_STATUSES,
  ...CLOSED_STATUSES,
]
const SEARCH_FILTERS: RequestFilter[] = ["all", "open", "needs_us", "closed"]

export const InboxFilterBar = memo(function InboxFilterBar({
  filters,
}: {
  filters: InboxFilters
}) {
  const { t } = useTranslation(["office", "common"])
  const { isSearching, setSearchQuery, status, setStatus, area, setArea } =
    filters
  const areaSheet = useDisclosure()
  const { data: counts } = useCountRequestsQuery({ query: { status, area } })

  // The counts ignore the search, so they would contradict its results.
  const visibleCounts = isSearching ? undefined : counts
  const options = (isSearching ? SEARCH_FILTERS : BROWSING_FILTERS).map(
    (value) => ({
      value,
      label: [t(`inbox.filters.${value}`), visibleCounts?.byStatus[value]]
        .filter(Boolean)
        .join(" "),
    })
  )

  return (
    <View className="gap-2 pb-2">
      <InboxSearchField
        onSearch={setSearchQuery}
        onFilterPress={areaSheet.open}
      />
      <ChipGroup
        key={String(isSearching)}
        isScrollable
        label={t("inbox.status")}
        options={options}
        value={status}
        onChange={setStatus}
      />
      {area && (
        <View className="flex-row items-center gap-2.5 pl-4 pr-2">
          <AreaArt area={area} className="h-8 w-8" />
          <Text weight="semibold" className="flex-1">
            {t(`common:area.${area}`)}
          </Text>
          <IconButton
            icon={X}
            size={18}
            label={t("inbox.showAllAreas")}
            onPress={() => setArea(undefined)}
          />
        </View>
      )}
      <AreaFilterSheet
        isOpen={areaSheet.isOpen}
        onClose={areaSheet.close}
        counts={visibleCounts?.byArea}
        value={area}
        onChange={setArea}
      />
    </View>
  )
})
