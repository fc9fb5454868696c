import {
  visitOutcomeSchema,
  workReportInputSchema,
  type RequestDetail,
  type VisitOutcome,
} from "@fusewell/contract"
import { localPhotoSchema } from "services/photos/localPhoto"
import * as z from "zod"

export const finishFormSchema = workReportInputSchema
  .omit({ photoIds: true })
  .extend({ outcome: visitOutcomeSchema, photos: z.array(localPhotoSchema) })

export const finishDraftSchema = finishFormSchema.extend({
  workDone: z.string().optional(),
  parts: z.string().optional(),
})

/** A visit on a quote request with nothing agreed is a survey, which `done` would close for good. */
export function getDefaultOutcome({
  type,
  quotes,
}: Pick<RequestDetail, "type" | "quotes">): VisitOutcome {
  const isSurvey =
    type === "quote" && quotes.every(({ status }) => status !== "accepted")
  return isSurvey ? "quote_to_follow" : "done"
}
