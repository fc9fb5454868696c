import * as z from "zod"

const SUPPORTED_YEAR = /^2[01]\d\d-/
const SUPPORTED_OFFSET = /(Z|[+-](0\d|1[0-4]):\d\d)$/
const YEAR_MESSAGE = "Expected a year from 2000 to 2199"

/** A point in time, shown in the device's zone: `2027-03-29T07:00:00.000Z`. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .regex(SUPPORTED_YEAR, YEAR_MESSAGE)
  .regex(SUPPORTED_OFFSET, "Expected an offset below 15 hours")

/** A point in time with the firm's offset, shown as written: `2027-03-29T09:00:00+02:00`. */
export const firmTimeSchema = z.iso.datetime({ offset: true })

/** A time with any offset, or the firm's wall time without one: `2027-03-29T09:00`. */
export const firmTimeInputSchema = z
  .union(
    [
      z.iso.datetime({ offset: true, local: true }),
      z.iso.datetime({ offset: true, local: true, precision: -1 }),
    ],
    "Expected an ISO 8601 date and time such as 2027-03-29T09:00"
  )
  .refine((time) => SUPPORTED_YEAR.test(time), YEAR_MESSAGE)

/** A calendar date in the firm's zone: `2027-03-29`. */
export const dateSchema = z.iso.date().regex(SUPPORTED_YEAR, YEAR_MESSAGE)

/** A time of day in the firm's zone: `09:00`. */
export const clockTimeSchema = z.iso.time({ precision: -1 })
