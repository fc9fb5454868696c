import { addAbortListener } from "node:events"
import { parseCronItems, run, type TaskList } from "graphile-worker"
import type pg from "pg"
import type { ServerContext } from "../context"
import { convertToApiError } from "../http/errorHandler"
import { createJobLogger } from "./jobLogger"
import { schedules, tasks } from "./tasks"

const JOB_CONCURRENCY = 4

type UntypedTask = (context: ServerContext, payload: unknown) => Promise<void>

function createTaskList(context: ServerContext): TaskList {
  const taskList: TaskList = {}
  for (const [name, task] of Object.entries(tasks)) {
    taskList[name] = (payload) =>
      (task as UntypedTask)(context, payload).catch((error: unknown) => {
        // The queue stores the message, so it must be a code and not a gateway's text.
        throw new Error(convertToApiError(error, context.logger).code)
      })
  }
  return taskList
}

/** Runs jobs until `signal` aborts or the workers lose the database, then lets running jobs finish. */
export async function runWorkers(
  context: ServerContext,
  pool: pg.Pool,
  signal: AbortSignal
): Promise<void> {
  const runner = await run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createJobLogger(context.logger),
    taskList: createTaskList(context),
    parsedCronItems: parseCronItems(schedules),
    // Unbatched, a connection lost while a job is released is an unhandled rejection.
    // Batched, it stops the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  })

  function stopRunner() {
    // It rejects when the runner is already stopping.
    runner.stop().catch(() => undefined)
  }
  // A runner whose first fetch failed repeats that error for good.
  runner.events.once("worker:getJob:error", () => setImmediate(stopRunner))
  const abortListener = addAbortListener(signal, stopRunner)
  await runner.promise.finally(() => abortListener[Symbol.dispose]())
}
