import * as z from "zod"
import {
  createPrivateNoteSchema,
  customerLookupSchema,
  officeDetailSchema,
  privateNoteSchema,
} from "../schemas/office"
import {
  createPhonedInRequestSchema,
  requestDetailSchema,
} from "../schemas/requests"
import { idParamsSchema } from "../values/common"
import { phoneSchema } from "../values/phone"
import type { RouteTable } from "./definition"

export const officeRoutes = {
  getOfficeDetail: {
    method: "GET",
    path: "/requests/:id/office",
    summary:
      "Read a request's private notes, earlier jobs and undelivered notices",
    access: "staff",
    params: idParamsSchema,
    response: officeDetailSchema,
  },
  addPrivateNote: {
    method: "POST",
    path: "/requests/:id/notes",
    summary: "Add a note that only staff see",
    access: "staff",
    params: idParamsSchema,
    body: createPrivateNoteSchema,
    response: privateNoteSchema,
    status: 201,
  },
  markRequestSeen: {
    method: "POST",
    path: "/requests/:id/seen",
    summary: "Record that staff have seen a request",
    access: "staff",
    params: idParamsSchema,
  },
  setRequestUrgency: {
    method: "POST",
    path: "/requests/:id/urgency",
    summary: "Raise or lower a request's urgency",
    access: "staff",
    params: idParamsSchema,
    body: z.object({ isUrgent: z.boolean() }),
    response: requestDetailSchema,
  },
  lookUpCustomer: {
    method: "POST",
    path: "/customers/lookup",
    summary: "Find a customer by phone number",
    access: "staff",
    body: z.object({ phone: phoneSchema }),
    response: customerLookupSchema,
  },
  createPhonedInRequest: {
    method: "POST",
    path: "/requests/phoned-in",
    summary:
      "Create a request for a caller, and their account if they have none",
    access: "staff",
    body: createPhonedInRequestSchema,
    response: requestDetailSchema,
    status: 201,
  },
  correctCustomerPhone: {
    method: "POST",
    path: "/requests/:id/customer-phone",
    summary:
      "Correct a phoned-in request's number before its customer signs in",
    access: "staff",
    params: idParamsSchema,
    body: z.object({ phone: phoneSchema }),
    response: requestDetailSchema,
  },
} as const satisfies RouteTable
