import type { RouteHandlers } from "../http/handlers"
import { bookDirectly } from "./appointments/bookDirectly"
import { cancelAppointment } from "./appointments/cancelAppointment"
import {
  getAppointment,
  listAppointments,
} from "./appointments/readAppointments"
import { requestAnotherTime } from "./appointments/requestAnotherTime"
import { rescheduleAppointment } from "./appointments/rescheduleAppointment"
import { getAgenda } from "./getAgenda"
import { bookSlot } from "./slots/bookSlot"
import { declineSlots } from "./slots/declineSlots"
import { listSlots } from "./slots/listSlots"
import { offerSlots } from "./slots/offerSlots"
import { suggestSlots } from "./suggestions/suggestSlots"
import { getWorkReportPdf } from "./visits/getWorkReportPdf"
import { updateVisit } from "./visits/updateVisit"

export const schedulingHandlers = {
  listSlots: (context, { params }) => listSlots(context, context.db, params.id),
  offerSlots,
  declineSlots,
  suggestSlots,
  bookSlot,
  bookDirectly,
  listAppointments,
  getAppointment: (context, { params }) =>
    getAppointment(context, context.db, params.id),
  cancelAppointment,
  rescheduleAppointment,
  requestAnotherTime,
  updateVisit,
  getWorkReportPdf,
  getAgenda,
} satisfies Partial<RouteHandlers>
