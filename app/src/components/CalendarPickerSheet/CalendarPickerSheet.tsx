import { EmptyState } from "components/EmptyState/EmptyState"
import { OptionRow } from "components/OptionRow/OptionRow"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { Sheet } from "components/Sheet/Sheet"
import { useAppSelector } from "hooks/useAppStore"
import { useEngine } from "hooks/useEngine"
import { useToast } from "hooks/useToast"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

export function CalendarPickerSheet({ isOpen, onClose }: OverlayControlProps) {
  const { t } = useTranslation("reminders")
  const { reminders } = useEngine()
  const { showError } = useToast()
  const { calendars, settings } = useAppSelector((state) => state.reminders)

  function chooseCalendar(calendarId: string) {
    onClose()
    reminders.chooseCalendar(calendarId).catch(showError)
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("picker.title")}
      subtitle={t("picker.subtitle")}
    >
      {calendars?.length ? (
        <View role="radiogroup" aria-label={t("picker.title")}>
          {calendars.map(({ id, title, source, color }, index) => (
            <OptionRow
              key={id}
              label={title}
              description={source === title ? undefined : source}
              leading={
                <View
                  className="h-3.5 w-3.5 rounded-full"
                  style={{ backgroundColor: color }}
                />
              }
              isSelected={id === settings.calendarId}
              hasDivider={index < calendars.length - 1}
              onPress={() => chooseCalendar(id)}
            />
          ))}
        </View>
      ) : (
        <EmptyState
          isCompact
          picture="calendar"
          title={t("picker.emptyTitle")}
          message={t("picker.emptyMessage")}
        />
      )}
    </Sheet>
  )
}
