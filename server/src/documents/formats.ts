import type { Language } from "@fusewell/contract"

const LOCALE_TAGS: Record<Language, string> = { en: "en-GB", it: "it-IT" }

export function createFormats(language: Language, currency: string) {
  const locale = LOCALE_TAGS[language]
  const moneyFormat = new Intl.NumberFormat(locale, {
    style: "currency",
    useGrouping: true,
    currency,
    minimumFractionDigits: 2,
  })
  const decimalFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 3,
    useGrouping: false,
  })
  return {
    formatMoney: (cents: number) => moneyFormat.format(cents / 100),
    formatQuantity: (thousandths: number) =>
      decimalFormat.format(thousandths / 1000),
    formatPercent: (basisPoints: number) =>
      `${decimalFormat.format(basisPoints / 100)}%`,
    /** Formats a calendar date such as `2027-03-29`. */
    formatDate: (date: string) =>
      new Date(date).toLocaleDateString(locale, {
        dateStyle: "long",
        timeZone: "UTC",
      }),
  }
}

export type Formats = ReturnType<typeof createFormats>
