import { subHours } from "date-fns/subHours"
import { subYears } from "date-fns/subYears"
import type { ServerContext } from "../context"
import { deleteExpiredCounters } from "../quotas/queries"
import { deleteIdleCodeStates } from "./codes/queries"
import { deleteUnusedSessions } from "./sessions/queries"

// Wrong attempts keep counting for this long after a number's last code.
const CODE_STATE_RETENTION_HOURS = 24
// A session outlives its expiry, so that a long-unused device still learns of a deletion.
const SESSION_RETENTION_YEARS = 2

export async function purgeSignInRecords({
  db,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.now()
  await deleteIdleCodeStates(db, subHours(now, CODE_STATE_RETENTION_HOURS))
  await deleteExpiredCounters(db, now)
  await deleteUnusedSessions(db, subYears(now, SESSION_RETENTION_YEARS))
}
