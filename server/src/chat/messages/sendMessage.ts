import type { ClientFrameOf, Message } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { isConstraintViolation } from "../../db/errors"
import { ApiError, requireRecord } from "../../http/ApiError"
import {
  attachMessagePhoto,
  insertMessage,
  selectReceipt,
  type MessageReceipt,
} from "./queries"

type MessageInput = ClientFrameOf<"message:send">

function createPhotoError() {
  return new ApiError(
    "photo_not_found",
    "photoId is not an unattached photo of the sender"
  )
}

function handleInsertError(error: unknown): undefined {
  // Another socket of the sender stored the same clientId concurrently.
  if (isConstraintViolation(error, "messages_client_id")) return undefined
  throw isConstraintViolation(error, "messages_photo_id_fkey")
    ? createPhotoError()
    : error
}

function storeMessage({ db, actor, now }: UserContext, input: MessageInput) {
  const { photoId, threadId } = input
  if (!photoId) return insertMessage(db, actor, input, now)

  return db.runTransaction(async (tx) => {
    const inserted = await insertMessage(tx, actor, input, now)
    if (!inserted) return undefined
    const photo = {
      id: photoId,
      uploaderId: actor.id,
      threadId,
      customerId: inserted.customerId,
    }
    if (!(await attachMessagePhoto(tx, photo))) throw createPhotoError()
    return inserted
  })
}

/** Stores and announces a message. A repeated `clientId` returns the first receipt and announces nothing. */
export async function sendMessage(
  context: UserContext,
  input: MessageInput,
  senderConnectionId: string
): Promise<MessageReceipt> {
  const { db, bus, actor } = context
  const inserted = await storeMessage(context, input).catch(handleInsertError)
  if (!inserted) {
    const receipt = await selectReceipt(db, actor.id, input.clientId)
    return requireRecord(receipt, "Thread")
  }

  const message: Message = {
    id: inserted.id,
    threadId: input.threadId,
    sequence: inserted.sequence,
    senderId: actor.id,
    senderName: actor.fullName,
    senderRole: actor.role,
    text: input.text,
    photoId: input.photoId ?? null,
    clientId: input.clientId,
    sentAt: inserted.sentAt,
    state: "sent",
  }
  bus.publish({
    kind: "frame",
    audience: { kind: "customer_and_staff", customerId: inserted.customerId },
    frame: { type: "message:new", message, requestId: inserted.requestId },
    excludedConnectionId: senderConnectionId,
  })
  return message
}
