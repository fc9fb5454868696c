import type { RouteHandlers } from "../http/handlers"

export const requestHandlers = {} satisfies Partial<RouteHandlers>
