import type { Clock } from "@fusewell/server"

export interface AdjustableClock extends Clock {
  setTime(time: Date | string): void
  advanceTime(milliseconds: number): void
}

/** A clock that stands still at `startTime` until it is moved. */
export function createAdjustableClock(
  startTime: Date | string
): AdjustableClock {
  let timeMs = new Date(startTime).getTime()
  return {
    now: () => new Date(timeMs),
    setTime(time) {
      timeMs = new Date(time).getTime()
    },
    advanceTime(milliseconds) {
      timeMs += milliseconds
    },
  }
}
