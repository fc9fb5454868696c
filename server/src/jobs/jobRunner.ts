import { parseCronItems, run, type TaskList } from "graphile-worker"
import type { ServerContext } from "../context"
import { createPool } from "../db/pool"
import { convertToApiError } from "../http/errorHandler"
import { createJobLogger } from "./jobLogger"
import { schedules, tasks } from "./tasks"

const JOB_CONCURRENCY = 4
const JOB_POOL_SIZE = 4

type UntypedTask = (context: ServerContext, payload: unknown) => Promise<void>

export interface JobRunner {
  stop(): Promise<void>
}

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

export async function startJobRunner(
  context: ServerContext,
  databaseUrl: string
): Promise<JobRunner> {
  const pool = createPool(databaseUrl, JOB_POOL_SIZE, context.logger)
  const runner = await run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createJobLogger(context.logger),
    taskList: createTaskList(context),
    parsedCronItems: parseCronItems(schedules),
  })
  return {
    async stop() {
      await runner.stop()
      await pool.end()
    },
  }
}
