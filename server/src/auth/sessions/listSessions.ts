import type { DeviceSession, Page } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { createSinglePage } from "../../db/paging"
import { selectLiveSessions } from "./queries"
import { getSessionExpiryCutoff } from "./refreshTokens"

export async function listSessions({
  db,
  actor,
  now,
}: UserContext): Promise<Page<DeviceSession>> {
  return createSinglePage(
    await selectLiveSessions(db, actor, getSessionExpiryCutoff(now))
  )
}
