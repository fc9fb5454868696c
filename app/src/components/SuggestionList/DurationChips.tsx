import { ChipGroup } from "components/ChipGroup/ChipGroup"
import { Section } from "components/Section/Section"
import { useFormat } from "hooks/useFormat"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

const COMMON_DURATIONS_MIN = [60, 90, 120, 240]
const ALL_DURATIONS_MIN = [
  30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480, 600,
]

interface DurationChipsProps {
  value: number
  onChange: (durationMin: number) => void
}

export function DurationChips({ value, onChange }: DurationChipsProps) {
  const { t } = useTranslation("agenda")
  const { formatDuration } = useFormat()
  const [isExpanded, setIsExpanded] = useState(false)
  const options = [
    ...new Set([
      ...(isExpanded ? ALL_DURATIONS_MIN : COMMON_DURATIONS_MIN),
      value,
    ]),
  ]
    .sort((first, second) => first - second)
    .map((durationMin) => ({
      value: durationMin,
      label: formatDuration(durationMin),
    }))

  return (
    <Section label={t("duration.label")}>
      <View className={isExpanded ? "mx-0" : "-mx-4"}>
        <ChipGroup<number | "other">
          isScrollable={!isExpanded}
          label={t("duration.label")}
          options={
            isExpanded
              ? options
              : [...options, { value: "other", label: t("duration.other") }]
          }
          value={value}
          onChange={(choice) =>
            choice === "other" ? setIsExpanded(true) : onChange(choice)
          }
        />
      </View>
    </Section>
  )
}
