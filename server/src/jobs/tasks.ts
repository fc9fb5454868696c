import { purgeSignInRecords } from "../auth/purgeSignInRecords"
import type { ServerContext } from "../context"
import { sendNotice } from "../notices/delivery/sendNotice"
import { removePhotoFiles } from "../photos/photoFiles"
import { sweepPhotos } from "../photos/sweepPhotos"

/** A task must be safe to run twice. Its payload holds ids only, since it outlives an account's deletion. */
type Task = (context: ServerContext, payload: never) => Promise<void>

export const tasks = {
  purgeSignInRecords,
  removePhotoFiles,
  sendNotice,
  sweepPhotos,
} satisfies Record<string, Task>

export type TaskName = keyof typeof tasks
export type TaskPayload<Name extends TaskName> = Parameters<
  (typeof tasks)[Name]
>[1]

/** Recurring tasks, as cron patterns in UTC. */
export const schedules: { task: TaskName; match: string }[] = [
  { task: "sweepPhotos", match: "17 * * * *" },
  { task: "purgeSignInRecords", match: "43 * * * *" },
]
