import {
  formatPhone,
  type Appointment,
  type Firm,
  type Language,
  type User,
} from "@fusewell/contract"
import { i18n } from "locales/i18n"
import type { CalendarEventFields } from "services/ports/DeviceCalendar"
import { formatSite } from "utils/scheduling"
import { v5 as createNameUuid } from "uuid"

/** The same in every language. It also marks an event as ours. */
export const REMINDER_TITLE = "Technical service appointment"
export const ALARM_MINUTES_BEFORE = 60

export type EventContent = Omit<CalendarEventFields, "calendarId">

export interface ReminderAccount {
  user: Pick<User, "id" | "role">
  firm: Pick<Firm, "supportPhone">
  language: Language
}

export function buildEventContent(
  { start, end, request }: Appointment,
  { user, firm, language }: ReminderAccount
): EventContent {
  const t = i18n.getFixedT(language, ["reminders", "requests"])
  // A technician's calendar may sync to a third party, so it gets no customer's address.
  const subject =
    user.role === "staff"
      ? t("requests:title", { number: request.number })
      : formatSite(request)
  const support = t("supportLine", { phone: formatPhone(firm.supportPhone) })
  return {
    title: REMINDER_TITLE,
    notes: [subject, support].filter(Boolean).join("\n"),
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
  }
}

/** Ignores whitespace in `notes`, which calendar servers rewrite. */
export function getFingerprint({
  title,
  notes,
  start,
  end,
}: EventContent): string {
  const fields = [
    title,
    notes.replace(/\s/g, ""),
    Date.parse(start),
    Date.parse(end),
  ]
  return createNameUuid(JSON.stringify(fields), createNameUuid.URL)
}
