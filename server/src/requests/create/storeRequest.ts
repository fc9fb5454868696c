import type {
  ParsedRouteInput,
  PostalAddress,
  RequestDetail,
  TimeWindow,
} from "@fusewell/contract"
import type { UserContext } from "../../context"
import type { Queryable, Transaction } from "../../db/database"
import { formatFirmTime, parseFirmTime } from "../../firm/firmTime"
import { ApiError, createFieldError } from "../../http/ApiError"
import { attachPhotos } from "../../photos/attachPhotos"
import { mapDetail } from "../detail/mapDetail"
import { deriveFirstStep } from "../lifecycle/deriveNextStep"
import { insertRequest, type RequestFields } from "./queries"

export type NewRequest = ParsedRouteInput<"createRequest">["body"] & {
  customerId: string
  /** An address that is not among the customer's saved ones. */
  address?: PostalAddress
}

function normalizeWindows(
  windows: TimeWindow[],
  timeZone: string
): TimeWindow[] {
  return windows.map((window, index) => {
    const start = parseFirmTime(window.start, timeZone)
    const end = parseFirmTime(window.end, timeZone)
    if (end <= start) {
      throw createFieldError(
        `preferredWindows.${index}.end`,
        "end must be after start"
      )
    }
    return {
      start: formatFirmTime(start, timeZone),
      end: formatFirmTime(end, timeZone),
    }
  })
}

function normalizeFields(
  { firm, now }: UserContext,
  input: NewRequest
): RequestFields {
  const isEmergency = input.area === "emergency_electrical"
  const type = isEmergency ? "intervention" : input.type
  const takesWindows = type === "intervention" && !isEmergency
  return {
    userId: input.customerId,
    type,
    area: input.area,
    siteType: input.siteType,
    title: input.title,
    description: input.description,
    isUrgent: input.isUrgent && !isEmergency,
    addressId: input.addressId ?? null,
    address: input.address ?? null,
    lat: input.lat ?? null,
    lng: input.lng ?? null,
    preferredWindows: takesWindows
      ? normalizeWindows(input.preferredWindows, firm.timeZone)
      : [],
    nextStep: deriveFirstStep(type),
    createdAt: now.toISOString(),
  }
}

/** Stores `input` without its photos, in one statement. Call it through `createRequestOnce`. */
export async function storeRequest(
  context: UserContext,
  db: Queryable,
  input: NewRequest
): Promise<RequestDetail> {
  const { actor, firm } = context
  const takenBy = actor.role === "staff" ? actor : null
  const fields = normalizeFields(context, input)
  const inserted = await insertRequest(db, fields, {
    takenById: takenBy?.id,
    clientId: input.clientId,
  })
  if (!inserted) {
    throw new ApiError(
      "address_not_found",
      "addressId is not a saved address of the customer"
    )
  }

  return mapDetail(
    {
      takenBy,
      customerName: inserted.customer.fullName,
      addressLabel: inserted.address?.label ?? null,
      city: inserted.address?.city ?? null,
      status: "submitted",
      isNotCarriedOut: false,
      isSeen: takenBy !== null,
      seenByName: takenBy?.fullName ?? null,
      updatedAt: fields.createdAt,
      quoteAmountCents: null,
      visitStart: null,
      unreadCount: 0,
      hasOpenOffer: false,
      photos: [],
      quotes: [],
      slots: [],
      appointments: [],
      history: [],
      // Last, because V8 is slow to add properties after a spread.
      ...fields,
      ...inserted,
    },
    firm.timeZone
  )
}

export async function storeRequestWithPhotos(
  context: UserContext,
  tx: Transaction,
  input: NewRequest
): Promise<RequestDetail> {
  const request = await storeRequest(context, tx, input)
  const owner = { requestId: request.id, customerId: request.userId }
  return {
    ...request,
    photos: await attachPhotos(tx, context.actor.id, input.photoIds, owner),
  }
}
