import { setTimeout as sleep } from "node:timers/promises"
import type { ServerContext } from "../context"
import { createPool } from "../db/pool"
import { dispatchDueNotices } from "../notices/queue/queueNotices"
import { refreshExpiredSteps } from "../requests/lifecycle/refreshExpiredSteps"
import { unlockStalledJobs } from "./queries"
import { runWorkers } from "./runWorkers"

const JOB_POOL_SIZE = 4
const RESTART_DELAY_MS = 500

export interface JobRunner {
  stop(): Promise<void>
}

/** Keeps the workers running, and polls for stalled jobs, due notices and expired next steps. */
export function startJobRunner(
  context: ServerContext,
  databaseUrl: string
): JobRunner {
  const { db, limits, logger } = context
  const pool = createPool(databaseUrl, JOB_POOL_SIZE, logger)
  const controller = new AbortController()
  const { signal } = controller

  async function repeatUntilStopped(
    delayMs: number,
    work: () => Promise<void>
  ) {
    while (!signal.aborted) {
      await work().catch((error: unknown) =>
        logger.warn({ err: error }, "background work failed")
      )
      // An abort rejects the sleep, which ends the loop.
      await sleep(delayMs, undefined, { signal }).catch(() => undefined)
    }
  }

  const loops = [
    repeatUntilStopped(RESTART_DELAY_MS, () =>
      runWorkers(context, pool, signal)
    ),
    repeatUntilStopped(limits.jobPollIntervalMs, async () => {
      await unlockStalledJobs(db, limits.jobLockTimeoutMs)
      await dispatchDueNotices(context)
      await refreshExpiredSteps(context)
    }),
  ]
  return {
    async stop() {
      controller.abort()
      await Promise.all(loops)
      await pool.end()
    },
  }
}
