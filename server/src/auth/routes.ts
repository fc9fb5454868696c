import type { RouteHandlers } from "../http/handlers"

export const authHandlers = {} satisfies Partial<RouteHandlers>
