import type { RouteInput, VisitOutcome } from "@fusewell/contract"
import type { DemoUsers } from "./accounts"
import type { PictureName } from "./pictures"
import type { TechnicianKey } from "./staff"
import type { Timeline } from "./Timeline"

export interface Demo {
  timeline: Timeline
  users: DemoUsers
}

export interface Visit {
  technician: TechnicianKey
  /** In working days from today. */
  day: number
  time: string
  durationMin: number
}

export interface VisitResult {
  outcome?: VisitOutcome
  workDone: string
  parts?: string
  picture?: PictureName
}

export type RequestFields = Omit<
  RouteInput<"createRequest">["body"],
  "siteType"
> & { picture?: PictureName }
