import type { RouteHandlers } from "../http/handlers"

export const staffHandlers = {} satisfies Partial<RouteHandlers>
