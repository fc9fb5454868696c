import * as z from "zod"
import { clientIdSchema, idSchema } from "../values/common"

export const photoSchema = z.object({
  id: idSchema,
  storageKey: z.string(),
  width: z.number(),
  height: z.number(),
  bytes: z.number(),
})
export type Photo = z.infer<typeof photoSchema>

/** The text parts of an upload; the image is the part named `file`. */
export const uploadPhotoSchema = z.object({
  requestId: idSchema.optional(),
  threadId: idSchema.optional(),
  clientId: clientIdSchema,
})

export const photoSizeSchema = z.enum(["full", "thumbnail"])
export type PhotoSize = z.infer<typeof photoSizeSchema>
