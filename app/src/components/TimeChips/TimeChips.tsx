import { ChipGroup } from "components/ChipGroup/ChipGroup"
import { Section } from "components/Section/Section"
import { SegmentedControl } from "components/SegmentedControl/SegmentedControl"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { toClockTime, toMinuteOfDay } from "utils/wallTime"

const HOUR_STARTS = Array.from({ length: 24 }, (_, hour) => hour * 60)
const LAST_QUARTER = 45
const QUARTERS = [0, 15, 30, LAST_QUARTER]

interface TimeChipsProps {
  label: string
  /** A clock time: `09:30`. */
  value: string
  /** Earlier times are disabled. */
  minTime?: string
  onChange: (clockTime: string) => void
}

/** Picks an hour, then one of its quarters. Its hour line extends over a 16-point gutter. */
export function TimeChips({
  label,
  value,
  minTime = "00:00",
  onChange,
}: TimeChipsProps) {
  const { t } = useTranslation()
  const selectedHourStart = Math.floor(toMinuteOfDay(value) / 60) * 60

  function listQuarterOptions(hourStart: number) {
    return QUARTERS.map((quarter) => {
      const time = toClockTime(hourStart + quarter)
      return { value: time, label: time, disabled: time < minTime }
    })
  }

  function selectHour(hourStart: number) {
    const firstOption = listQuarterOptions(hourStart).find(
      ({ disabled }) => !disabled
    )
    if (firstOption) onChange(firstOption.value)
  }

  return (
    <Section label={label} className="gap-0.5">
      <View className="-mx-4">
        <ChipGroup
          isScrollable
          label={t("calendar.hourOf", { label })}
          value={selectedHourStart}
          onChange={selectHour}
          options={HOUR_STARTS.map((hourStart) => ({
            value: hourStart,
            label: toClockTime(hourStart).slice(0, 2),
            disabled: toClockTime(hourStart + LAST_QUARTER) < minTime,
          }))}
        />
      </View>
      <SegmentedControl
        label={label}
        value={value}
        onChange={onChange}
        options={listQuarterOptions(selectedHourStart)}
        className="mt-1"
      />
    </Section>
  )
}
