import type { ServerContext } from "../../context"
import { selectExpiredStepsForUpdate } from "./queries"
import { refreshRequest } from "./recordRequestChange"

/** Refreshes a batch of requests whose quote expired, whose last slot passed or whose visit became overdue. */
export function refreshExpiredSteps({
  db,
  clock,
}: ServerContext): Promise<void> {
  return db.runTransaction(async (tx) => {
    const now = clock.now()
    for (const { requestId } of await selectExpiredStepsForUpdate(tx, now)) {
      await refreshRequest(tx, requestId, now)
    }
  })
}
