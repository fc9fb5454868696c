import type { Page, ParsedRouteInput, Slot } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { lockRequest } from "../../requests/lifecycle/lockRequest"
import { recordRequestChange } from "../../requests/lifecycle/recordRequestChange"
import { assertNotStarted } from "../appointments/lockAppointment"
import { selectConfirmedAppointment } from "../appointments/queries"
import { assertTechnicianFree } from "../availability/assertTechnicianFree"
import { findRepeatedCall } from "../../requests/lifecycle/findRepeatedCall"
import { assertSchedulable, changeSchedule } from "../changeSchedule"
import { createPeriod, parseStart } from "../periods"
import { listSlots } from "./listSlots"
import { replaceOffer } from "./queries"

export function offerSlots(
  context: UserContext,
  { params, body }: ParsedRouteInput<"offerSlots">
): Promise<Page<Slot>> {
  return changeSchedule(context, async (tx) => {
    const request = await lockRequest(tx, context.actor, params.id)
    if (await findRepeatedCall(context, tx, request, body.clientId)) {
      return listSlots(context, tx, request.id)
    }

    const periods = body.slots.map(
      ({ start, durationMin, technicianId = context.actor.id }) => ({
        ...createPeriod(parseStart(context, start), durationMin),
        technicianId,
      })
    )
    await assertSchedulable(tx, request)
    const appointment = await selectConfirmedAppointment(tx, request.id)
    if (appointment) assertNotStarted(appointment)
    for (const period of periods) {
      await assertTechnicianFree(tx, period, request.id)
    }

    await replaceOffer(tx, request.id, periods)
    const offer = await listSlots(context, tx, request.id)
    await recordRequestChange(context, tx, request, {
      kind: "slots_offered",
      details: { slotCount: offer.items.length },
      clientId: body.clientId,
    })
    return offer
  })
}
