import {
  sequenceSchema,
  type Message,
  type Page,
  type ParsedRouteInput,
} from "@fusewell/contract"
import * as z from "zod"
import { getCustomerScope } from "../../auth/customerScope"
import type { UserContext } from "../../context"
import { createPage, decodeCursor } from "../../db/paging"
import { getThread } from "../threads/readThreads"
import { selectMessages } from "./queries"

const MAX_SEQUENCE = 2 ** 31 - 1
const cursorSchema = z.tuple([sequenceSchema])

export async function listMessages(
  context: UserContext,
  { params, query }: ParsedRouteInput<"listMessages">
): Promise<Page<Message>> {
  const [beforeSequence] = decodeCursor(query.cursor, cursorSchema) ?? [
    MAX_SEQUENCE,
  ]
  const messages = await selectMessages(
    context.db,
    params.id,
    getCustomerScope(context.actor),
    {
      afterSequence: query.afterSequence,
      beforeSequence,
      rowCount: query.limit + 1,
    }
  )
  // No rows can also mean a missing or foreign thread, which is a 404.
  if (messages.length === 0) await getThread(context, params.id)
  return createPage(messages, query.limit, (message) => [message.sequence])
}
