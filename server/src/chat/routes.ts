import type { RouteHandlers } from "../http/handlers"
import { listMessages } from "./messages/listMessages"
import { countThreads } from "./threads/queries"
import { getSupportThread, getThread, listThreads } from "./threads/readThreads"
import { resolveThread } from "./threads/resolveThread"

export const chatHandlers = {
  listThreads,
  countThreads: ({ db, actor }) => countThreads(db, actor),
  getSupportThread,
  getThread: (context, { params }) => getThread(context, params.id),
  resolveThread,
  listMessages,
} satisfies Partial<RouteHandlers>
