import type { Logger } from "pino"
import type { Authenticator } from "./auth/authenticator"
import type { Actor } from "./auth/queries"
import type { Database } from "./db/database"
import type { FirmRecord } from "./firm/queries"
import type { EventBus } from "./live/eventBus"
import type { ServerLimits } from "./limits"
import type { MailSender, SmsSender } from "./senders/types"

export interface Clock {
  now(): Date
}

/** What every use case may rely on. */
export interface ServerContext {
  db: Database
  bus: EventBus
  authenticator: Authenticator
  /** Rejects with `service_unavailable` until the firm is created. Call it outside transactions. */
  getFirm(): Promise<FirmRecord>
  clock: Clock
  limits: ServerLimits
  logger: Logger
  smsSender: SmsSender
  /** Absent when no mail server is configured. */
  mailSender?: MailSender
  photoDirectory: string
  tokenSecret: string
}

/** The context of one call by a signed-in user. */
export interface UserContext extends ServerContext {
  actor: Actor
  firm: FirmRecord
  now: Date
}

export async function createUserContext(
  context: ServerContext,
  actor: Actor
): Promise<UserContext> {
  const firm = await context.getFirm()
  return { actor, firm, now: context.clock.now(), ...context }
}
