import { LIMITS, type TimeWindow } from "@fusewell/contract"
import { Chip } from "components/Chip/Chip"
import { ChipRow } from "components/ChipRow/ChipRow"
import { Section } from "components/Section/Section"
import { useDisclosure } from "hooks/useDisclosure"
import { useFirmClock } from "hooks/useFirmClock"
import { useWindowLabel } from "hooks/useWindowLabel"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import { useTranslation } from "react-i18next"
import {
  getWindowKey,
  listQuickWindows,
  normalizeWindows,
} from "utils/preferredWindows"
import { WindowSheet } from "./components/WindowSheet"

interface PreferredWindowsProps {
  /** In the firm's wall time. */
  value: TimeWindow[]
  onChange: (windows: TimeWindow[]) => void
}

export function PreferredWindows({ value, onChange }: PreferredWindowsProps) {
  const { t } = useTranslation("newRequest")
  const { now } = useFirmClock()
  const getWindowLabel = useWindowLabel()
  const sheet = useDisclosure()
  const maximum = LIMITS.maxPreferredWindows
  const isFull = value.length >= maximum
  const selectedKeys = value.map(getWindowKey)
  const choices = normalizeWindows([...listQuickWindows(now), ...value])

  function addWindow(timeWindow: TimeWindow) {
    onChange(normalizeWindows([...value, timeWindow]))
  }

  function removeWindow(key: string) {
    onChange(value.filter((timeWindow) => getWindowKey(timeWindow) !== key))
  }

  return (
    <Section label={t("windows.label", { maximum })}>
      <ChipRow>
        {choices.map((timeWindow) => {
          const key = getWindowKey(timeWindow)
          const isSelected = selectedKeys.includes(key)
          return (
            <Chip
              key={key}
              label={getWindowLabel(timeWindow)}
              isSelected={isSelected}
              disabled={isFull && !isSelected}
              onPress={() =>
                isSelected ? removeWindow(key) : addWindow(timeWindow)
              }
            />
          )
        })}
        <Chip
          icon={CalendarDays}
          label={t("windows.pickDay")}
          disabled={isFull}
          onPress={sheet.open}
        />
      </ChipRow>
      <WindowSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onAdd={addWindow}
      />
    </Section>
  )
}
