import { idSchema } from "@fusewell/contract"
import * as z from "zod"

export const ATTACHMENT_DIRECTORY = "attachments"

/** A picked photo in the app's own files, ready to be stored in a draft or an outbox item. */
export const localPhotoSchema = z.object({
  /** Also the upload's `clientId`. */
  id: idSchema,
  width: z.number(),
  height: z.number(),
  /** The thread that a chat photo is uploaded to. */
  threadId: idSchema.optional(),
})
export type LocalPhoto = z.infer<typeof localPhotoSchema>

export function getAttachmentPath(localPhotoId: string): string {
  return `${ATTACHMENT_DIRECTORY}/${localPhotoId}.jpg`
}
