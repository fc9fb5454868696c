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

/** A clock that starts at the system's time, and keeps running when it is moved. */
export function createRunningClock(): AdjustableClock {
  let offsetMs = 0
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now()
    },
    advanceTime(milliseconds) {
      offsetMs += milliseconds
    },
  }
}
