import type { CountryCode } from "@fusewell/contract"
import { EmptyState } from "components/EmptyState/EmptyState"
import { OptionRow } from "components/OptionRow/OptionRow"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { SearchField } from "components/SearchField/SearchField"
import { Sheet } from "components/Sheet/Sheet"
import { Text } from "components/Text/Text"
import { FlashList } from "@shopify/flash-list"
import { resolveLanguage } from "locales/language"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { searchCountries } from "utils/phoneInput"

interface CountryListProps {
  value: CountryCode
  onChange: (country: CountryCode) => void
}

function CountryList({ value, onChange }: CountryListProps) {
  const { t, i18n } = useTranslation()
  const [query, setQuery] = useState("")
  const matches = searchCountries(query, resolveLanguage([i18n.language]))
  const countries = [
    ...matches.filter(({ code }) => code === value),
    ...matches.filter(({ code }) => code !== value),
  ]
  return (
    <>
      <SearchField
        label={t("country.search")}
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-1"
      />
      <FlashList
        data={countries}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        ListEmptyComponent={
          <EmptyState
            isCompact
            picture="search"
            title={t("country.noMatch")}
            message={t("country.noMatchHint")}
          />
        }
        renderItem={({ item }) => (
          <OptionRow
            label={item.name}
            leading={
              <Text tone="secondary" className="min-w-11">
                {item.dialCode}
              </Text>
            }
            isSelected={item.code === value}
            onPress={() => onChange(item.code)}
          />
        )}
      />
    </>
  )
}

export function CountrySheet({
  isOpen,
  onClose,
  value,
  onChange,
}: OverlayControlProps & CountryListProps) {
  const { t } = useTranslation()
  return (
    <Sheet
      isFullHeight
      isOpen={isOpen}
      onClose={onClose}
      title={t("country.title")}
    >
      <CountryList
        value={value}
        onChange={(country) => {
          onChange(country)
          onClose()
        }}
      />
    </Sheet>
  )
}
