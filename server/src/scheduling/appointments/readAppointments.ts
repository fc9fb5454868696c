import {
  idSchema,
  instantSchema,
  type Appointment,
  type Page,
  type ParsedRouteInput,
} from "@fusewell/contract"
import * as z from "zod"
import { getCustomerScope } from "../../auth/customerScope"
import type { UserContext } from "../../context"
import type { Queryable } from "../../db/database"
import { createPage, decodeCursor } from "../../db/paging"
import { requireRecord } from "../../http/ApiError"
import { mapAppointment } from "./mapAppointment"
import { selectAppointment, selectAppointments } from "./queries"

const cursorSchema = z.tuple([instantSchema, idSchema])

export async function getAppointment(
  { actor, firm }: UserContext,
  db: Queryable,
  appointmentId: string
): Promise<Appointment> {
  const row = await selectAppointment(
    db,
    appointmentId,
    getCustomerScope(actor)
  )
  return mapAppointment(requireRecord(row, "Appointment"), firm.timeZone)
}

export async function listAppointments(
  { db, actor, firm, now }: UserContext,
  { query }: ParsedRouteInput<"listAppointments">
): Promise<Page<Appointment>> {
  const limit = query.ids?.length ?? query.limit
  const filter = {
    ...query,
    customerId: getCustomerScope(actor),
    cursorKey: decodeCursor(query.cursor, cursorSchema),
    rowCount: limit + 1,
  }
  const rows = await selectAppointments(db, filter, now)
  const appointments = rows.map((row) => mapAppointment(row, firm.timeZone))
  return createPage(appointments, limit, ({ start, id }) => [start, id])
}
