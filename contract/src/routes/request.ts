import {
  createRequestSchema,
  listRequestsQuerySchema,
  requestCountsSchema,
  requestDetailSchema,
  requestSummarySchema,
  setRequestStatusSchema,
} from "../schemas/requests"
import { createPageSchema, idParamsSchema } from "../values/common"
import type { RouteTable } from "./definition"

export const requestRoutes = {
  createRequest: {
    method: "POST",
    path: "/requests",
    summary: "Send a service request",
    access: "customer",
    body: createRequestSchema,
    response: requestDetailSchema,
    status: 201,
  },
  listRequests: {
    method: "GET",
    path: "/requests",
    summary: "List the caller's requests, or the inbox for staff",
    access: "user",
    query: listRequestsQuerySchema,
    response: createPageSchema(requestSummarySchema),
  },
  countRequests: {
    method: "GET",
    path: "/requests/counts",
    summary: "Count requests for the inbox filters",
    access: "staff",
    query: listRequestsQuerySchema.pick({ status: true, area: true }),
    response: requestCountsSchema,
  },
  getRequest: {
    method: "GET",
    path: "/requests/:id",
    summary:
      "Read a request with its photos, quotes, slots, appointments and history",
    access: "user",
    params: idParamsSchema,
    response: requestDetailSchema,
  },
  setRequestStatus: {
    method: "POST",
    path: "/requests/:id/status",
    summary: "Cancel, start or complete a request",
    access: "user",
    params: idParamsSchema,
    body: setRequestStatusSchema,
    response: requestDetailSchema,
  },
} as const satisfies RouteTable
