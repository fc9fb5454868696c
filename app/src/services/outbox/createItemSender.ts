import { accountApi } from "services/api/accountApi"
import { ApiError, toApiError } from "services/api/ApiError"
import { storeMessage } from "services/api/chatApi"
import { requestApi } from "services/api/requestApi"
import { schedulingApi } from "services/api/schedulingApi"
import type { EngineContext } from "services/engine/types"
import type { Connection } from "services/live/createConnection"
import type { Attachments } from "services/photos/createAttachments"
import { createSessionEndedError } from "services/session/tokenManager"
import { requestDelivered } from "store/outboxSlice"
import type { OutboxItem, OutboxItemOf } from "./outboxItem"

/** Makes one attempt, and resolves with the id of the message, request or appointment. */
export type SendItem = (item: OutboxItem) => Promise<string>

const UNTRACKED = { track: false }

export function createItemSender(
  { store }: EngineContext,
  connection: Connection,
  attachments: Attachments
): SendItem {
  const { dispatch } = store

  async function postMessage(
    { clientId, threadId, text }: OutboxItemOf<"message">,
    photoId: string | null
  ): Promise<string> {
    const { user } = store.getState().session
    if (!user) throw createSessionEndedError()

    const content = { clientId, threadId, text, photoId }
    const { id, sequence, sentAt } = await connection.sendMessage({
      type: "message:send",
      ...content,
    })
    dispatch(
      storeMessage({
        ...content,
        id,
        sequence,
        sentAt,
        senderId: user.id,
        senderName: user.fullName,
        senderRole: user.role,
        state: "sent",
      })
    )
    return id
  }

  async function resolveAddressId(item: OutboxItemOf<"request">) {
    if (!item.newAddress) return item.body.addressId
    const { createAddress } = accountApi.endpoints
    const body = { clientId: item.clientId, ...item.newAddress }
    const reply = dispatch(createAddress.initiate({ body }, UNTRACKED))
    return (await reply.unwrap()).id
  }

  async function postRequest(
    item: OutboxItemOf<"request">,
    photoIds: string[]
  ): Promise<string> {
    const { createRequest } = requestApi.endpoints
    const { clientId } = item
    const addressId = await resolveAddressId(item)
    const body = { ...item.body, addressId, photoIds, clientId }
    const reply = dispatch(createRequest.initiate({ body }, UNTRACKED))
    const { id: requestId } = await reply.unwrap()
    dispatch(requestDelivered({ clientId, requestId }))
    return requestId
  }

  async function postVisitUpdate(
    { clientId, createdAt, appointmentId, update }: OutboxItemOf<"visit">,
    photoIds: string[]
  ): Promise<string> {
    const { updateVisit } = schedulingApi.endpoints
    const body = { ...update, clientId, occurredAt: createdAt }
    if (body.action === "finish" && photoIds.length > 0) {
      body.report = { ...body.report, photoIds }
    }
    const args = { params: { id: appointmentId }, body }
    await dispatch(updateVisit.initiate(args, UNTRACKED)).unwrap()
    return appointmentId
  }

  /** The user may discard an item while its photos upload. */
  function assertQueued({ clientId }: OutboxItem): void {
    if (
      store.getState().outbox.items.some((item) => item.clientId === clientId)
    ) {
      return
    }
    throw new ApiError({
      code: "not_found",
      message: `Outbox item ${clientId} was discarded`,
    })
  }

  async function uploadAndPost(item: OutboxItem): Promise<string> {
    const photoIds: string[] = []
    // One at a time: on a weak signal, parallel uploads all time out together.
    for (const photo of item.photos) {
      photoIds.push(await attachments.uploadPhoto(photo))
    }
    assertQueued(item)
    switch (item.kind) {
      case "message":
        return postMessage(item, photoIds[0] ?? null)
      case "request":
        return postRequest(item, photoIds)
      case "visit":
        return postVisitUpdate(item, photoIds)
    }
  }

  return async function sendItem(item) {
    try {
      return await uploadAndPost(item)
    } catch (error) {
      if (toApiError(error).code !== "photo_not_found") throw error
      // The server sweeps uploads that stay unattached for a day.
      item.photos.forEach(attachments.forgetUpload)
      return uploadAndPost(item)
    }
  }
}
