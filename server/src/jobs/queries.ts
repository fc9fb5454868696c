import type { Queryable } from "../db/database"
import type { TaskName, TaskPayload } from "./tasks"

/** Pass a transaction as `db`, so that the job exists exactly when its change does. */
export async function enqueueJob<Name extends TaskName>(
  db: Queryable,
  name: Name,
  payload: TaskPayload<Name>
): Promise<void> {
  await db.query("SELECT FROM graphile_worker.add_job($1, $2::json)", [
    name,
    JSON.stringify(payload),
  ])
}

/**
 * Frees the jobs of every worker that has held one for `lockTimeoutMs`, which graphile-worker
 * would do only after four hours. If that worker is merely slow, its jobs run twice.
 */
export async function unlockStalledJobs(
  db: Queryable,
  lockTimeoutMs: number
): Promise<void> {
  await db.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs WHERE locked_at < now() - $1 * interval '1 millisecond'
     HAVING count(*) > 0`,
    [lockTimeoutMs]
  )
}
