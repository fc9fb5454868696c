export type { Clock, ServerContext } from "./context"
export {
  createServer,
  type FusewellServer,
  type ServerDependencies,
} from "./createServer"
export { createDatabase } from "./db/database"
export { migrateDatabase } from "./db/migrate"
export { createFirm, type NewFirm } from "./firm/createFirm"
export { DEFAULT_LIMITS, type ServerLimits } from "./limits"
export { createLogger } from "./logger"
export type { Mail, MailSender, SmsSender, TextMessage } from "./senders/types"
