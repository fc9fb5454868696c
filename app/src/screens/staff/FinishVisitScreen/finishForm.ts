import { visitOutcomeSchema, workReportInputSchema } from "@fusewell/contract"
import { localPhotoSchema } from "services/photos/localPhoto"
import * as z from "zod"

export const finishFormSchema = workReportInputSchema
  .omit({ photoIds: true })
  .extend({ outcome: visitOutcomeSchema, photos: z.array(localPhotoSchema) })

export const finishDraftSchema = finishFormSchema.extend({
  workDone: z.string().optional(),
  parts: z.string().optional(),
})
