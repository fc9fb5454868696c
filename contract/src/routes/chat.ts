import * as z from "zod"
import {
  listMessagesQuerySchema,
  listThreadsQuerySchema,
  messageSchema,
  resolveThreadSchema,
  threadSchema,
} from "../schemas/chat"
import { createPageSchema, idParamsSchema } from "../values/common"
import type { RouteTable } from "./definition"

export const chatRoutes = {
  listThreads: {
    method: "GET",
    path: "/threads",
    summary: "List threads that have messages, latest first",
    access: "user",
    query: listThreadsQuerySchema,
    response: createPageSchema(threadSchema),
  },
  countThreads: {
    method: "GET",
    path: "/threads/counts",
    summary: "Count unread threads and threads that wait for staff",
    access: "user",
    response: z.object({ unread: z.number(), awaitingReply: z.number() }),
  },
  getSupportThread: {
    method: "GET",
    path: "/threads/support",
    summary: "Read the caller's general support thread",
    access: "customer",
    response: threadSchema,
  },
  getThread: {
    method: "GET",
    path: "/threads/:id",
    summary: "Read a thread",
    access: "user",
    params: idParamsSchema,
    response: threadSchema,
  },
  resolveThread: {
    method: "POST",
    path: "/threads/:id/resolve",
    summary: "Record that a thread's last message needs no reply",
    access: "staff",
    params: idParamsSchema,
    body: resolveThreadSchema,
  },
  listMessages: {
    method: "GET",
    path: "/threads/:id/messages",
    summary: "List a thread's messages, newest first",
    access: "user",
    params: idParamsSchema,
    query: listMessagesQuerySchema,
    response: createPageSchema(messageSchema),
  },
} as const satisfies RouteTable
