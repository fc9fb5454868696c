import * as z from "zod"
import {
  addressSchema,
  createAddressSchema,
  deviceSessionSchema,
  erasureSchema,
  updateAddressSchema,
  updateUserSchema,
  userSchema,
} from "../schemas/accounts"
import { codeReceiptSchema, oneTimeCodeSchema } from "../schemas/auth"
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from "../values/common"
import type { RouteTable } from "./definition"

export const accountRoutes = {
  getMe: {
    method: "GET",
    path: "/me",
    summary: "Read the caller's profile",
    access: "user",
    response: userSchema,
  },
  updateMe: {
    method: "PATCH",
    path: "/me",
    summary: "Update the caller's profile",
    access: "user",
    body: updateUserSchema,
    response: userSchema,
  },
  deleteMe: {
    method: "DELETE",
    path: "/me",
    summary: "Delete the caller's account",
    access: "user",
  },
  sendEmailCode: {
    method: "POST",
    path: "/me/email/code",
    summary: "Mail a code that confirms the caller's e-mail address",
    access: "user",
    response: codeReceiptSchema,
  },
  confirmEmail: {
    method: "POST",
    path: "/me/email/confirm",
    summary: "Confirm the caller's e-mail address",
    access: "user",
    body: z.object({ code: oneTimeCodeSchema }),
    response: userSchema,
  },
  listSessions: {
    method: "GET",
    path: "/me/sessions",
    summary: "List the caller's signed-in devices",
    access: "user",
    response: createPageSchema(deviceSessionSchema),
  },
  revokeSession: {
    method: "DELETE",
    path: "/me/sessions/:id",
    summary: "Sign one of the caller's devices out",
    access: "user",
    params: idParamsSchema,
  },
  exportMyData: {
    method: "GET",
    path: "/me/export",
    summary: "Download the data stored about the caller",
    access: "user",
    fileType: "application/json",
  },
  listAddresses: {
    method: "GET",
    path: "/addresses",
    summary: "List the caller's addresses, default first",
    access: "user",
    response: createPageSchema(addressSchema),
  },
  createAddress: {
    method: "POST",
    path: "/addresses",
    summary: "Save an address",
    access: "user",
    body: createAddressSchema,
    response: addressSchema,
    status: 201,
  },
  updateAddress: {
    method: "PATCH",
    path: "/addresses/:id",
    summary: "Update one of the caller's addresses",
    access: "user",
    params: idParamsSchema,
    body: updateAddressSchema,
    response: addressSchema,
  },
  deleteAddress: {
    method: "DELETE",
    path: "/addresses/:id",
    summary: "Delete one of the caller's addresses",
    access: "user",
    params: idParamsSchema,
  },
  eraseCustomer: {
    method: "DELETE",
    path: "/customers/:id",
    summary: "Delete a customer's account at their request",
    access: "owner",
    params: idParamsSchema,
  },
  listErasures: {
    method: "GET",
    path: "/erasures",
    summary:
      "List deleted customers, newest first, so that devices drop their copies",
    access: "staff",
    query: pageQuerySchema,
    response: createPageSchema(erasureSchema),
  },
} as const satisfies RouteTable
