import { Button } from "components/Button/Button"
import { QueryFallback } from "components/QueryView/QueryFallback"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { SkeletonList } from "components/Skeleton/SkeletonList"
import { SlotCard } from "components/SlotCard/SlotCard"
import { Text } from "components/Text/Text"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { getFirstName } from "utils/names"
import { addMinutes } from "utils/wallTime"
import { DurationChips } from "./DurationChips"
import { getChoiceKey, mergeChoices, type SlotChoice } from "./slotChoice"
import type { Suggestions } from "./useSuggestions"

interface SuggestionListProps {
  label: string
  suggestions: Suggestions
  /** Times that staff picked, listed among the suggestions. */
  pickedChoices?: SlotChoice[]
  city: string | null
  role: "radio" | "checkbox"
  selectedKeys: string[]
  /** Disables everything that would add to the selection. */
  isFull?: boolean
  onToggle: (key: string) => void
  onPickAnother: () => void
}

export function SuggestionList({
  label,
  suggestions,
  pickedChoices = [],
  city,
  role,
  selectedKeys,
  isFull = false,
  onToggle,
  onPickAnother,
}: SuggestionListProps) {
  const { t } = useTranslation("agenda")
  const {
    query,
    durationMin,
    setDurationMin,
    visibleSuggestions,
    canExpand,
    expandSuggestions,
  } = suggestions

  function renderChoice(choice: SlotChoice) {
    const { start, technicianName, reasons = ["picked" as const] } = choice
    const key = getChoiceKey(choice)
    const isSelected = selectedKeys.includes(key)
    const isPreferred = choice.reasons?.includes("preferred_window")
    const reason =
      reasons.find((name) => name !== "preferred_window") ?? "otherTrade"
    return (
      <SlotCard
        key={key}
        role={role}
        start={start}
        end={addMinutes(start, choice.durationMin)}
        detail={`${getFirstName(technicianName)} · ${t(`suggestions.${reason}`, { city })}`}
        status={
          isPreferred
            ? { tone: "good", text: t("suggestions.preferred_window") }
            : undefined
        }
        isSelected={isSelected}
        disabled={isFull && !isSelected}
        onPress={() => onToggle(key)}
      />
    )
  }

  return (
    <>
      <DurationChips value={durationMin} onChange={setDurationMin} />
      <View className="gap-2.5">
        <SectionLabel label={label} />
        {mergeChoices([...(visibleSuggestions ?? []), ...pickedChoices]).map(
          renderChoice
        )}
        {!visibleSuggestions && (
          <QueryFallback
            isCompact
            query={query}
            skeleton={<SkeletonList rowCount={3} className="gap-6 px-3.5" />}
          />
        )}
        {visibleSuggestions?.length === 0 && (
          <Text tone="secondary">{t("suggestions.none")}</Text>
        )}
      </View>
      <View className="-mb-3 -mt-2 flex-row flex-wrap justify-between gap-x-4">
        <Button
          variant="text"
          icon={Plus}
          label={t("suggestions.pickAnother")}
          disabled={isFull}
          onPress={onPickAnother}
        />
        {canExpand && (
          <Button
            variant="text"
            label={t("suggestions.more")}
            onPress={expandSuggestions}
          />
        )}
      </View>
    </>
  )
}
