import { LIMITS, type QuoteLine } from "@fusewell/contract"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useDebouncedValue } from "hooks/useDebouncedValue"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"
import { useSuggestQuoteLinesQuery } from "services/api/quoteApi"
import type { QuoteEditor } from "../useQuoteEditor"

interface LineSuggestionsProps {
  editor: QuoteEditor
  description: string
  onSelect: (line: QuoteLine) => void
}

export function LineSuggestions({
  editor,
  description,
  onSelect,
}: LineSuggestionsProps) {
  const { t } = useTranslation("office")
  const searchQuery = useDebouncedValue(
    description.slice(0, LIMITS.searchQuery.max)
  )
  const { data, isError } = useSuggestQuoteLinesQuery({
    query: { q: searchQuery },
  })
  if (isError || !data?.items.length) return null

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t("quote.line.suggestions")}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-3.5 -my-1"
      contentContainerClassName="gap-2 px-3.5"
    >
      {data.items.map((line) => (
        <Touchable
          key={line.description}
          onPress={() => onSelect(line)}
          className="min-h-11 max-w-56 justify-center rounded-tile bg-fill px-3 py-1.5"
        >
          <Text variant="compact" numberOfLines={1}>
            {line.description}
          </Text>
          <Text variant="detail" weight="semibold" tone="accent">
            {editor.formatMoney(line.unitPriceCents)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  )
}
