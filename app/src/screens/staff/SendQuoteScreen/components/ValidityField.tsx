import { addDays, DEFAULT_QUOTE_VALIDITY_DAYS } from "@fusewell/contract"
import { Card } from "components/Card/Card"
import { MenuRow } from "components/MenuRow/MenuRow"
import { MonthCalendar } from "components/MonthCalendar/MonthCalendar"
import { Sheet } from "components/Sheet/Sheet"
import { useDisclosure } from "hooks/useDisclosure"
import { useFirmClock } from "hooks/useFirmClock"
import { useFormat } from "hooks/useFormat"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { QuoteEditor } from "../useQuoteEditor"

export function ValidityField({ editor }: { editor: QuoteEditor }) {
  const { t } = useTranslation("office")
  const { formatDate } = useFormat()
  const { today } = useFirmClock()
  const calendarSheet = useDisclosure()
  const { field } = useController({
    control: editor.form.control,
    name: "validUntil",
  })
  const validUntil = field.value ?? addDays(today, DEFAULT_QUOTE_VALIDITY_DAYS)

  function selectDate(date: string) {
    field.onChange(date)
    calendarSheet.close()
  }

  return (
    <Card hasRows>
      <MenuRow
        icon={CalendarClock}
        label={t("quote.validUntil")}
        value={formatDate(validUntil, "full")}
        hasDivider={false}
        onPress={calendarSheet.open}
      />
      <Sheet
        isOpen={calendarSheet.isOpen}
        onClose={calendarSheet.close}
        title={t("quote.validUntil")}
      >
        <MonthCalendar
          value={validUntil}
          minDate={today}
          onChange={selectDate}
        />
      </Sheet>
    </Card>
  )
}
