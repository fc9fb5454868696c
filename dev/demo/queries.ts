import type { ServerContext } from "@fusewell/server"

/** Treats the notices of the replayed weeks as sent. Only the reminders still to come remain. */
export async function discardPastNotices(
  db: ServerContext["db"],
  now: Date
): Promise<void> {
  await db.query("UPDATE threads SET notified_sequence = last_sequence")
  await db.query(
    "DELETE FROM notices WHERE kind <> 'visit_reminder' OR due_at <= $1",
    [now]
  )
}
