import * as z from "zod"
import { LIMITS } from "../limits"
import {
  clientIdSchema,
  idSchema,
  photoIdsSchema,
  reasonSchema,
} from "../values/common"
import { createTextSchema } from "../values/text"
import { instantSchema } from "../values/time"
import { photoSchema } from "./photos"

export const visitStageSchema = z.enum([
  "planned",
  "on_way",
  "started",
  "ended",
])
export type VisitStage = z.infer<typeof visitStageSchema>

export const visitOutcomeSchema = z.enum([
  "done",
  "return_needed",
  "quote_to_follow",
])
export type VisitOutcome = z.infer<typeof visitOutcomeSchema>

export const SIGNATURE_CANVAS = { width: 600, height: 300 } as const

const signaturePointSchema = z.tuple([
  z.int().min(0).max(SIGNATURE_CANVAS.width),
  z.int().min(0).max(SIGNATURE_CANVAS.height),
])

/** Pen strokes, each a list of `[x, y]` points on `SIGNATURE_CANVAS`. */
export const signatureSchema = z
  .array(z.array(signaturePointSchema).min(1))
  .min(1)
  .refine((strokes) => strokes.flat().length <= LIMITS.maxSignaturePoints, {
    error: `Expected at most ${LIMITS.maxSignaturePoints} points`,
  })
export type Signature = z.infer<typeof signatureSchema>

/** Returns SVG path data. Each stroke ends with an empty segment, so that a single point draws a dot. */
export function formatSignaturePath(signature: Signature): string {
  return signature
    .map((stroke) => `M${stroke.map(([x, y]) => `${x} ${y}`).join("L")}h0`)
    .join("")
}

export const workReportSchema = z.object({
  workDone: z.string(),
  parts: z.string(),
  photos: z.array(photoSchema),
  signature: signatureSchema.nullable(),
  createdAt: instantSchema,
})
export type WorkReport = z.infer<typeof workReportSchema>

export const workReportInputSchema = z.object({
  workDone: createTextSchema(LIMITS.notes).default(""),
  parts: createTextSchema(LIMITS.notes).default(""),
  photoIds: photoIdsSchema,
  signature: signatureSchema.nullable().default(null),
})

const visitUpdateBaseSchema = z.object({
  clientId: clientIdSchema,
  /** When the technician acted, for an update that was queued offline. Defaults to now. */
  occurredAt: instantSchema.optional(),
  /** The visit as the technician saw it. `on_way` and `no_access` are refused once it differs. */
  expectedVisit: z
    .object({ start: instantSchema, technicianId: idSchema })
    .optional(),
})

export const visitUpdateSchema = z.discriminatedUnion("action", [
  visitUpdateBaseSchema.extend({
    action: z.literal("on_way"),
    etaMin: z.int().min(1).max(240),
  }),
  visitUpdateBaseSchema.extend({
    action: z.literal("no_access"),
    reason: reasonSchema,
  }),
  visitUpdateBaseSchema.extend({ action: z.literal("start") }),
  visitUpdateBaseSchema.extend({
    action: z.literal("finish"),
    outcome: visitOutcomeSchema,
    report: workReportInputSchema.optional(),
  }),
])
export type VisitUpdate = z.infer<typeof visitUpdateSchema>
