import type { RouteHandlers } from "../http/handlers"

export const quoteHandlers = {} satisfies Partial<RouteHandlers>
