import type { RouteHandlers } from "../http/handlers"

export const photoHandlers = {} satisfies Partial<RouteHandlers>
