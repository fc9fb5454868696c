import { addDays, countDaysBetween, type Language } from "@fusewell/contract"
import { format } from "date-fns/format"
import { enGB } from "date-fns/locale/en-GB"
import { it } from "date-fns/locale/it"
import { parseISO } from "date-fns/parseISO"
import { i18n } from "locales/i18n"
import {
  getClockTime,
  getUtcOffsetMin,
  getWallDate,
  toDeviceTime,
  toWallTime,
} from "./wallTime"

const LOCALES = {
  en: { tag: "en-GB", dateLocale: enGB },
  it: { tag: "it-IT", dateLocale: it },
} satisfies Record<Language, unknown>

const DATE_PATTERNS = {
  weekdayInitial: "EEEEE",
  weekdayShort: "EEE",
  weekday: "EEEE",
  dayOfMonth: "d",
  short: "d MMM",
  medium: "EEE d MMM",
  dayMonth: "d MMMM",
  long: "EEEE d MMMM",
  full: "d MMMM yyyy",
  month: "LLLL",
  monthYear: "LLLL yyyy",
}
export type DateStyle = keyof typeof DATE_PATTERNS

const RELATIVE_DAY_KEYS = [
  "time.yesterday",
  "time.today",
  "time.tomorrow",
] as const
const REFERENCE_SUNDAY = "2023-12-31"

interface DayOptions {
  style?: "short" | "medium" | "dayMonth" | "long"
  /** Keeps the language's own case, for use inside a sentence: "Sent today". */
  isInline?: boolean
}

/** An ISO 8601 instant or epoch milliseconds. */
type Instant = string | number

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

export function createFormatter(
  language: Language,
  getNowMs = () => Date.now()
) {
  const { tag, dateLocale } = LOCALES[language]
  const t = i18n.getFixedT(language, "common")
  const decimalFormat = new Intl.NumberFormat(tag, {
    maximumFractionDigits: 3,
    useGrouping: false,
  })
  const moneyFormats: Record<string, Intl.NumberFormat> = {}

  function formatMoney(cents: number, currency: string): string {
    moneyFormats[currency] ??= new Intl.NumberFormat(tag, {
      style: "currency",
      currency,
      minimumFractionDigits: 2,
      // Italian otherwise groups 12.557,60 but not 2310,00 in the same column.
      useGrouping: true,
    })
    return moneyFormats[currency].format(cents / 100)
  }

  /** Ungrouped, so that the result can prefill a field. */
  function formatDecimal(value: number): string {
    return decimalFormat.format(value)
  }

  function formatPercent(basisPoints: number): string {
    return `${formatDecimal(basisPoints / 100)}%`
  }

  /** Formats the date written in `time`: `Fri 8 Jan`. */
  function formatDate(time: string, style: DateStyle = "medium"): string {
    return format(
      parseISO(`${getWallDate(time)}T12:00`),
      DATE_PATTERNS[style],
      { locale: dateLocale }
    )
  }

  function formatWeekday(
    isoWeekday: number,
    style: Extract<DateStyle, `weekday${string}`> = "weekday"
  ): string {
    return capitalizeText(
      formatDate(addDays(REFERENCE_SUNDAY, isoWeekday), style)
    )
  }

  function formatTimeRange(start: string, end: string): string {
    return `${getClockTime(start)} – ${getClockTime(end)}`
  }

  /** `Today`, `Tomorrow` or `Yesterday` at the offset written in `time`, else its date. */
  function formatDay(
    time: string,
    { style = "medium", isInline = false }: DayOptions = {}
  ): string {
    const offsetMin = getUtcOffsetMin(time)
    const now = toWallTime(getNowMs(), offsetMin ?? 0)
    const relativeDayKey =
      offsetMin === null
        ? undefined
        : RELATIVE_DAY_KEYS[countDaysBetween(now, time) + 1]
    const year = time.slice(0, 4)
    const yearSuffix = now.startsWith(year) ? "" : ` ${year}`
    const day = relativeDayKey
      ? t(relativeDayKey)
      : formatDate(time, style) + yearSuffix
    return isInline ? day : capitalizeText(day)
  }

  /** `Tomorrow, 09:00` or `Tue 12 Jan, 09:00`, as written. */
  function formatDayTime(time: string, options?: DayOptions): string {
    return `${formatDay(time, options)}, ${getClockTime(time)}`
  }

  /** `now`, `18 min`, `3 h`, then `Tue` within a week, then `6 Jan`. */
  function formatAge(instant: Instant, nowMs = getNowMs()): string {
    const minutes = Math.floor((nowMs - new Date(instant).getTime()) / 60_000)
    const hours = Math.floor(minutes / 60)
    if (minutes < 1) return t("time.now")
    if (hours < 1) return t("time.minutes", { minutes })
    if (hours < 24) return t("time.hours", { hours })
    const time = toDeviceTime(instant)
    return countDaysBetween(time, toDeviceTime(nowMs)) < 7
      ? formatDate(time, "weekdayShort")
      : formatDay(time, { style: "short" })
  }

  /** `45 min`, `2 h` or `1 h 30`. */
  function formatDuration(durationMin: number): string {
    const hours = Math.floor(durationMin / 60)
    const minutes = durationMin % 60
    if (hours === 0) return t("time.minutes", { minutes })
    const minuteSuffix =
      minutes === 0 ? "" : ` ${String(minutes).padStart(2, "0")}`
    return t("time.hours", { hours }) + minuteSuffix
  }

  /** `14:59` for 899 seconds. */
  function formatCountdown(seconds: number): string {
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`
  }

  return {
    formatMoney,
    formatDecimal,
    formatPercent,
    formatDate,
    formatWeekday,
    formatTime: getClockTime,
    formatTimeRange,
    formatDay,
    formatDayTime,
    formatInstant: (instant: Instant, options?: DayOptions) =>
      formatDayTime(toDeviceTime(instant), options),
    formatInstantDay: (instant: Instant, options?: DayOptions) =>
      formatDay(toDeviceTime(instant), options),
    formatInstantTime: (instant: Instant) =>
      getClockTime(toDeviceTime(instant)),
    formatAge,
    formatDuration,
    formatCountdown,
  }
}

export type Formatter = ReturnType<typeof createFormatter>
