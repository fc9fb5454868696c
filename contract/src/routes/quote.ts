import * as z from "zod"
import { LIMITS } from "../limits"
import {
  quoteLineSchema,
  quoteSchema,
  sendQuoteSchema,
} from "../schemas/quotes"
import {
  clientIdSchema,
  createPageSchema,
  idParamsSchema,
  reasonSchema,
} from "../values/common"
import { createLineSchema } from "../values/text"
import type { RouteTable } from "./definition"

export const quoteRoutes = {
  sendQuote: {
    method: "POST",
    path: "/requests/:id/quotes",
    summary: "Send a quote, replacing the open one",
    access: "staff",
    params: idParamsSchema,
    body: sendQuoteSchema,
    response: quoteSchema,
    status: 201,
  },
  acceptQuote: {
    method: "POST",
    path: "/quotes/:id/accept",
    summary: "Accept a quote",
    access: "customer",
    params: idParamsSchema,
    body: z.object({ clientId: clientIdSchema }),
    response: quoteSchema,
  },
  declineQuote: {
    method: "POST",
    path: "/quotes/:id/decline",
    summary: "Decline a quote",
    access: "customer",
    params: idParamsSchema,
    body: z.object({ reason: reasonSchema, clientId: clientIdSchema }),
    response: quoteSchema,
  },
  acceptQuoteByPhone: {
    method: "POST",
    path: "/quotes/:id/accept-by-phone",
    summary: "Record an acceptance given by phone",
    access: "staff",
    params: idParamsSchema,
    body: z.object({ clientId: clientIdSchema }),
    response: quoteSchema,
  },
  getQuotePdf: {
    method: "GET",
    path: "/quotes/:id/pdf",
    summary: "Download a quote as a PDF",
    access: "user",
    params: idParamsSchema,
    fileType: "application/pdf",
  },
  suggestQuoteLines: {
    method: "GET",
    path: "/quote-lines",
    summary: "Suggest lines from existing quotes, with their last price",
    access: "staff",
    query: z.object({ q: createLineSchema(LIMITS.searchQuery).default("") }),
    response: createPageSchema(quoteLineSchema),
  },
} as const satisfies RouteTable
