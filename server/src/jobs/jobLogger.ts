import { Logger as JobLogger } from "graphile-worker"
import type { Logger } from "pino"

/** Routes graphile-worker's output to `logger`, with its routine messages at debug level. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level: string, message: string) => {
    if (level === "error" || level === "warning") logger.warn(message)
    else logger.debug(message)
  })
}
