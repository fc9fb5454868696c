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
