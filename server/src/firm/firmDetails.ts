import { tzOffset } from "@date-fns/tz"
import type { Firm, ParsedRouteInput } from "@fusewell/contract"
import type { ServerContext, UserContext } from "../context"
import { updateFirmRow, type FirmRecord } from "./queries"

function mapFirm(firm: FirmRecord, now: Date): Firm {
  return { ...firm, utcOffsetMin: tzOffset(firm.timeZone, now) }
}

export async function getFirm(context: ServerContext): Promise<Firm> {
  return mapFirm(await context.getFirm(), context.clock.now())
}

export async function updateFirm(
  { db, bus, now }: UserContext,
  { body }: ParsedRouteInput<"updateFirm">
): Promise<Firm> {
  const firm = await updateFirmRow(db, body)
  bus.publish({
    kind: "frame",
    audience: { kind: "everyone" },
    frame: { type: "firm:changed" },
  })
  return mapFirm(firm, now)
}
