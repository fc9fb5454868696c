import type { RouteHandlers } from "../http/handlers"

export const accountHandlers = {} satisfies Partial<RouteHandlers>
