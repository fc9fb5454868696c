import {
  isOpenStatus,
  type Appointment,
  type RequestDetail,
} from "@fusewell/contract"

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
