import { addAbortListener, once } from "node:events"
import {
  parseCronItems,
  run,
  type Runner,
  type TaskList,
} from "graphile-worker"
import type pg from "pg"
import type { ServerContext } from "../context"
import { convertToApiError } from "../http/errorHandler"
import { createJobLogger } from "./jobLogger"
import { schedules, tasks } from "./tasks"

export const JOB_CONCURRENCY = 4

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

/** After a fatal error `runner.promise` may never settle, although every worker has exited. */
function waitForStop({ promise, events }: Runner): Promise<unknown> {
  return Promise.race([
    promise,
    Promise.all([
      once(events, "pool:fatalError"),
      once(events, "pool:gracefulShutdown:complete"),
    ]),
  ])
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
    // Batched, it is a `pool:fatalError` event.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  })

  function stopRunner() {
    // It rejects when the runner is already stopping.
    runner.stop().catch(() => undefined)
  }
  // A runner whose first fetch failed repeats that error for good.
  runner.events.once("worker:getJob:error", () => setImmediate(stopRunner))
  runner.events.once("pool:fatalError", () => setImmediate(stopRunner))
  const stopped = waitForStop(runner)
  const abortListener = addAbortListener(signal, stopRunner)
  await stopped.finally(() => abortListener[Symbol.dispose]())
}
