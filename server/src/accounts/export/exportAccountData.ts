import type { RequestDetail } from "@fusewell/contract"
import { listSessions } from "../../auth/sessions/listSessions"
import type { UserContext } from "../../context"
import { formatFirmDate } from "../../firm/firmTime"
import type { FileReply } from "../../http/handlers"
import { getRequest } from "../../requests/detail/getRequest"
import { getStaffMember } from "../../staff/readStaff"
import { selectAddresses } from "../addresses/queries"
import { getProfile } from "../profile/readProfile"
import { selectConversations, selectRequestIds } from "./queries"

async function collectRoleData(context: UserContext) {
  const { db, actor } = context
  if (actor.role === "staff") {
    return { staffMember: await getStaffMember(context, db, actor.id) }
  }

  // One at a time, so that a long history never takes the whole connection pool.
  const requests: RequestDetail[] = []
  for (const { id } of await selectRequestIds(db, actor.id)) {
    requests.push(await getRequest(context, id))
  }
  return { requests, conversations: await selectConversations(db, actor.id) }
}

export async function exportAccountData(
  context: UserContext
): Promise<FileReply> {
  const { db, actor, firm, now } = context
  const data = {
    firmName: firm.name,
    exportedAt: now,
    profile: await getProfile(context),
    addresses: await selectAddresses(db, actor.id),
    devices: (await listSessions(context)).items,
    ...(await collectRoleData(context)),
  }
  return {
    content: Buffer.from(JSON.stringify(data, null, 2)),
    fileName: `fusewell-${formatFirmDate(now, firm.timeZone)}.json`,
  }
}
