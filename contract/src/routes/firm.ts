import * as z from "zod"
import { firmSchema, updateFirmSchema } from "../schemas/firm"
import type { RouteTable } from "./definition"

export const firmRoutes = {
  getHealth: {
    method: "GET",
    path: "/health",
    summary: "Check the server and its database",
    access: "public",
    response: z.object({ status: z.literal("ok") }),
  },
  getFirm: {
    method: "GET",
    path: "/firm",
    summary: "Read the firm's public details",
    access: "public",
    response: firmSchema,
  },
  updateFirm: {
    method: "PATCH",
    path: "/firm",
    summary: "Update the firm's details",
    access: "owner",
    body: updateFirmSchema,
    response: firmSchema,
  },
} as const satisfies RouteTable
