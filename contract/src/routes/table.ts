import type * as z from "zod"
import { accountRoutes } from "./account"
import { authRoutes } from "./auth"
import { chatRoutes } from "./chat"
import { firmRoutes } from "./firm"
import { officeRoutes } from "./office"
import { photoRoutes } from "./photo"
import { quoteRoutes } from "./quote"
import { requestRoutes } from "./request"
import { schedulingRoutes } from "./scheduling"
import { staffRoutes } from "./staff"

/** Every HTTP route. Paths match in this order, so a literal segment precedes `:id`. */
export const routes = {
  ...authRoutes,
  ...accountRoutes,
  ...firmRoutes,
  ...staffRoutes,
  ...photoRoutes,
  ...requestRoutes,
  ...officeRoutes,
  ...quoteRoutes,
  ...schedulingRoutes,
  ...chatRoutes,
}

export type Routes = typeof routes
export type RouteName = keyof Routes

type InputPart = "params" | "query" | "body"

/** What a client sends: one key for each of params, query and body that the route has. */
export type RouteInput<Name extends RouteName> = {
  [Part in keyof Routes[Name] & InputPart]: z.input<Routes[Name][Part]>
}

/** `RouteInput` after validation, with defaults applied. */
export type ParsedRouteInput<Name extends RouteName> = {
  [Part in keyof Routes[Name] & InputPart]: z.output<Routes[Name][Part]>
}

/** The route's JSON reply, or undefined when it has none. */
export type RouteResponse<Name extends RouteName> = Routes[Name] extends {
  response: infer Schema
}
  ? z.output<Schema>
  : undefined
