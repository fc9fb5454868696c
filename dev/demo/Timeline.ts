import { TZDate } from "@date-fns/tz"
import { addBusinessDays } from "date-fns/addBusinessDays"
import { parse } from "date-fns/parse"
import { subMinutes } from "date-fns/subMinutes"
import type { AdjustableClock } from "../server/adjustableClock"
import { DEMO_FIRM } from "./firm"

/** Collects steps from independent scenarios, and runs them in order of time. */
export class Timeline {
  readonly #steps: { timeMs: number; run(): Promise<unknown> }[] = []
  readonly #now: Date

  constructor(now: Date) {
    this.#now = now
  }

  getMinutesAgo(minutes: number): Date {
    return subMinutes(this.#now, minutes)
  }

  /** Returns the firm's `clockTime`, `dayOffset` working days from today. 0 is today, also at a weekend. */
  getWorkdayTime(dayOffset: number, clockTime: string): Date {
    const day = addBusinessDays(
      new TZDate(this.#now, DEMO_FIRM.timeZone),
      dayOffset
    )
    return new Date(parse(clockTime, "HH:mm", day).getTime())
  }

  getWorkdayPeriod(dayOffset: number, start: string, end: string) {
    return {
      start: this.getWorkdayTime(dayOffset, start).toISOString(),
      end: this.getWorkdayTime(dayOffset, end).toISOString(),
    }
  }

  addStep(time: Date, run: () => Promise<unknown>) {
    this.#steps.push({ timeMs: time.getTime(), run })
  }

  /** Skips the steps after now, so today's visits are as far along as the hour implies. */
  async runSteps(clock: AdjustableClock) {
    const dueSteps = this.#steps
      .filter(({ timeMs }) => timeMs <= this.#now.getTime())
      .sort((first, second) => first.timeMs - second.timeMs)

    for (const step of dueSteps) {
      clock.setTime(new Date(step.timeMs))
      await step.run()
    }
    clock.setTime(this.#now)
  }
}
