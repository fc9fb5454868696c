import {
  areaSchema,
  idSchema,
  postalAddressSchema,
  requestTypeSchema,
  siteTypeSchema,
  type RequestDetail,
} from "@fusewell/contract"
import type { OutboxItemOf } from "services/outbox/outboxItem"
import { localPhotoSchema } from "services/photos/localPhoto"
import { v4 as createUuid } from "uuid"
import * as z from "zod"

/** A half-filled request form. */
export const requestDraftSchema = z.object({
  /** Identifies the draft, and then makes sending it idempotent. */
  clientId: idSchema,
  type: requestTypeSchema,
  area: areaSchema,
  title: z.string(),
  description: z.string(),
  photos: z.array(localPhotoSchema),
  siteType: siteTypeSchema,
  addressId: idSchema.nullable(),
  /** True when `address` is used in place of `addressId`. */
  isNewAddress: z.boolean(),
  address: postalAddressSchema,
  coordinates: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  preferredWindows: z.array(z.object({ start: z.string(), end: z.string() })),
  isUrgent: z.boolean(),
})
export type RequestDraft = z.infer<typeof requestDraftSchema>

export function createEmptyDraft({
  area,
  siteType,
}: Pick<RequestDraft, "area" | "siteType">): RequestDraft {
  return {
    clientId: createUuid(),
    type: "intervention",
    area,
    title: "",
    description: "",
    photos: [],
    siteType,
    addressId: null,
    isNewAddress: false,
    address: { label: "", line: "", city: "", accessNotes: "" },
    coordinates: null,
    preferredWindows: [],
    isUrgent: false,
  }
}

/** Copies what stays true of a repeated job, leaving out its photos, position and timing. */
export function createDraftFromRequest(request: RequestDetail): RequestDraft {
  const { type, title, description, addressId, address } = request
  const draft = {
    ...createEmptyDraft(request),
    type,
    title,
    description,
    addressId,
  }
  const isAddressDeleted = addressId === null && address !== null
  return isAddressDeleted ? { ...draft, isNewAddress: true, address } : draft
}

export function createDraftFromOutboxItem({
  clientId,
  body,
  newAddress,
  photos,
}: OutboxItemOf<"request">): RequestDraft {
  const { type, title, description, lat, lng } = body
  const emptyDraft = createEmptyDraft(body)
  return {
    ...emptyDraft,
    clientId,
    type,
    title,
    description,
    photos,
    addressId: body.addressId ?? null,
    isNewAddress: newAddress !== undefined,
    address: postalAddressSchema.parse({
      ...emptyDraft.address,
      ...newAddress,
    }),
    coordinates: lat != null && lng != null ? { lat, lng } : null,
    preferredWindows: body.preferredWindows ?? [],
    isUrgent: body.isUrgent ?? false,
  }
}

function hasText(text: string): boolean {
  return text.trim() !== ""
}

export function hasTypedAddress(draft: RequestDraft): boolean {
  return draft.isNewAddress && Object.values(draft.address).some(hasText)
}

/** False while the form holds nothing that the user wrote or attached. */
export function hasContent(draft: RequestDraft): boolean {
  return (
    hasText(draft.title) ||
    hasText(draft.description) ||
    draft.photos.length > 0 ||
    hasTypedAddress(draft)
  )
}
