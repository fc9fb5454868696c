import type { RouteHandlers } from "../http/handlers"

export const schedulingHandlers = {} satisfies Partial<RouteHandlers>
