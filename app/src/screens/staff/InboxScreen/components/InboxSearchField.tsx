import { IconButton } from "components/IconButton/IconButton"
import { SearchField } from "components/SearchField/SearchField"
import { useDebouncedValue } from "hooks/useDebouncedValue"
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

interface InboxSearchFieldProps {
  onSearch: (searchQuery: string) => void
  onFilterPress: () => void
}

/** Holds the typed text itself, so that typing redraws neither the list nor the filters. */
export function InboxSearchField({
  onSearch,
  onFilterPress,
}: InboxSearchFieldProps) {
  const { t } = useTranslation("office")
  const [searchText, setSearchText] = useState("")
  const debouncedQuery = useDebouncedValue(searchText.trim())
  useEffect(() => onSearch(debouncedQuery), [debouncedQuery, onSearch])

  return (
    <SearchField
      label={t("inbox.search")}
      placeholder={t("inbox.searchPlaceholder")}
      value={searchText}
      onChangeText={setSearchText}
      className="mx-4"
      trailing={
        <IconButton
          icon={SlidersHorizontal}
          size={18}
          label={t("inbox.filterByArea")}
          onPress={onFilterPress}
        />
      }
    />
  )
}
