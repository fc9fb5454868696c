import {
  isOpenStatus,
  type Appointment,
  type RequestDetail,
  type Slot,
} from "@fusewell/contract"
import { formatAddress } from "./address"

export function findConfirmedVisit({
  appointments,
}: Pick<RequestDetail, "appointments">): Appointment | undefined {
  return appointments.find(({ status }) => status === "confirmed")
}

export function isWaitingForQuote({ status, quotes }: RequestDetail): boolean {
  return (
    status === "quoted" && !quotes.some((quote) => quote.status === "accepted")
  )
}

export function canOfferSlots(request: RequestDetail): boolean {
  return (
    isOpenStatus(request.status) &&
    !isWaitingForQuote(request) &&
    findConfirmedVisit(request)?.stage !== "started"
  )
}

/** Whether a request's appointment card belongs above its quotes. */
export function isAppointmentFirst(request: RequestDetail): boolean {
  const hasPlannedVisit =
    request.hasOpenOffer || findConfirmedVisit(request) !== undefined
  return (
    hasPlannedVisit && request.quotes.every(({ status }) => status !== "sent")
  )
}

export function isUnattendedEmergency({
  area,
  status,
}: RequestDetail): boolean {
  return area === "emergency_electrical" && status !== "in_progress"
}

/** An emergency cannot wait for an offer to be answered, and a caller without the app cannot answer one. */
export function needsDirectBooking(request: RequestDetail): boolean {
  return (
    request.nextStep === "offer_slots" &&
    findConfirmedVisit(request) === undefined &&
    (isUnattendedEmergency(request) || !request.customer.hasSignedIn)
  )
}

/** Lists the slots of the open offer that are free and have not begun, soonest first. */
export function listBookableSlots(
  request: RequestDetail,
  nowMs: number
): Slot[] {
  if (!request.hasOpenOffer || !canOfferSlots(request)) return []
  return request.slots.filter(
    ({ start, taken }) => !taken && Date.parse(start) > nowMs
  )
}

export function isUpcomingVisit(
  { status, end }: Appointment,
  nowMs: number
): boolean {
  return status === "confirmed" && Date.parse(end) > nowMs
}

/** Returns the street and town, or else the coordinates. Empty once the customer is deleted. */
export function formatSite({
  address,
  lat,
  lng,
}: Pick<RequestDetail, "address" | "lat" | "lng">): string {
  if (address) return formatAddress(address)
  return lat === null || lng === null
    ? ""
    : `${lat.toFixed(5)}, ${lng.toFixed(5)}`
}
