import { localPhotoSchema } from "services/photos/localPhoto"
import * as z from "zod"

export const messageDraftSchema = z.object({
  text: z.string(),
  photos: z.array(localPhotoSchema),
})
export type MessageDraft = z.infer<typeof messageDraftSchema>

export const EMPTY_DRAFT: MessageDraft = { text: "", photos: [] }
