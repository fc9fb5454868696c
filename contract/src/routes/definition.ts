import type * as z from "zod"

/**
 * Who may call a route. `user` is any signed-in account. On every route a
 * customer reaches only their own records, and someone else's are 404.
 */
export type Access = "public" | "user" | "customer" | "staff" | "owner"

export interface RouteDefinition {
  method: "GET" | "POST" | "PATCH" | "DELETE"
  path: string
  summary: string
  access: Access
  params?: z.ZodType
  query?: z.ZodType
  body?: z.ZodType
  /** The body is multipart, with the upload in the part named `file`. */
  isMultipart?: true
  /** The JSON reply. A route with neither `response` nor `fileType` answers 204. */
  response?: z.ZodType
  /** The media type of a reply that is a file. */
  fileType?: "image/jpeg" | "application/pdf" | "application/json"
  status?: 201
}

export type RouteTable = Record<string, RouteDefinition>
