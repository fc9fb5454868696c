import {
  DELETED_USER_NAME,
  getActingRole,
  type NextStep,
  type RequestEvent,
  type RequestStatus,
  type RequestSummary,
  type User,
} from "@fusewell/contract"
import type { Status } from "components/StatusLine/StatusLine"
import type { TFunction } from "i18next"
import type { StatusTone } from "theme/tones"
import type { Formatter } from "./formatter"
import { getFirstName } from "./names"

interface WordingContext {
  t: TFunction<["requests", "common"]>
  format: Formatter
  viewer: Pick<User, "id" | "role">
  /** Undefined until the firm has loaded. */
  currency: string | undefined
}

type OpenStep = Exclude<NextStep, "none">

const STEP_TONES: Record<OpenStep, StatusTone> = {
  send_quote: "active",
  renew_quote: "waiting",
  offer_slots: "active",
  move_visit: "accent",
  check_visit: "waiting",
  complete_request: "active",
  answer_quote: "waiting",
  choose_slot: "waiting",
  await_visit: "good",
  await_arrival: "active",
  await_finish: "active",
}

/** Distinguishes the reasons for `offer_slots`, which follow from `status`. */
function getStepKey(step: OpenStep, status: RequestStatus) {
  if (step !== "offer_slots") return step
  if (status === "quoted") return "offer_after_quote"
  if (status === "scheduled") return "offer_other_time"
  if (status === "in_progress") return "offer_return_visit"
  return step
}

export function createRequestWording({
  t,
  format,
  viewer,
  currency,
}: WordingContext) {
  function formatAmount(cents: number | null | undefined): string {
    return cents != null && currency ? format.formatMoney(cents, currency) : ""
  }

  function describeStep(request: RequestSummary, step: OpenStep): Status {
    const { status, quoteAmountCents, visitStart } = request
    return {
      tone: STEP_TONES[step],
      text: t(`${viewer.role}Step.${getStepKey(step, status)}`, {
        amount: formatAmount(quoteAmountCents),
        time:
          visitStart && format.formatDayTime(visitStart, { isInline: true }),
      }),
    }
  }

  function describeCustomerStep(
    request: RequestSummary,
    step: OpenStep
  ): Status {
    const isUnanswered =
      request.status === "submitted" && getActingRole(step) === "staff"
    if (isUnanswered && request.area === "emergency_electrical") {
      return request.isSeen
        ? { tone: "active", text: t("customerStep.emergencySeen") }
        : { tone: "accent", text: t("customerStep.unseen") }
    }
    if (isUnanswered && !request.isSeen) {
      return { tone: "active", text: t("customerStep.received") }
    }
    const status = describeStep(request, step)
    // A clash with time off is for staff to resolve, so the visit shows as booked.
    return step === "move_visit" ? { ...status, tone: "good" } : status
  }

  function describeStaffStep(request: RequestSummary, step: OpenStep): Status {
    const status = describeStep(request, step)
    if (getActingRole(step) !== "staff") return status
    if (request.area === "emergency_electrical") {
      const stepText =
        request.status === "submitted"
          ? t("staffStep.send_technician")
          : status.text
      const text = request.isSeen ? stepText : t("staffStep.unseen")
      return { tone: "accent", text: t("staffStep.emergency", { step: text }) }
    }
    return request.isUrgent
      ? { tone: "accent", text: t("staffStep.urgent", { step: status.text }) }
      : status
  }

  /** The status, then the next step as the viewer's role sees it: `Quoted · €250.00 to review`. */
  function describeStatus(request: RequestSummary): Status {
    const { status, nextStep } = request
    if (request.isNotCarriedOut) {
      return { tone: "secondary", text: t("closure.notCarriedOut") }
    }
    const statusText = t(`common:requestStatus.${status}`)
    if (nextStep === "none") {
      const tone = status === "completed" ? "good" : "secondary"
      return { tone, text: statusText }
    }
    const { tone, text } =
      viewer.role === "staff"
        ? describeStaffStep(request, nextStep)
        : describeCustomerStep(request, nextStep)
    return { tone, text: `${statusText} · ${text}` }
  }

  /** What happened, without its actor: `Quote sent · €250.00`. */
  function describeEvent({
    kind,
    details,
  }: Pick<RequestEvent, "kind" | "details">): string {
    const { start, outcome, amountCents } = details
    if (kind === "visit_finished" && outcome) {
      return t(`visitOutcome.${outcome}`)
    }
    // An absolute date, since "tomorrow" would be read against the event's own day.
    const time =
      start && `${format.formatDate(start)}, ${format.formatTime(start)}`
    return [t(`event.${kind}`, { time }), formatAmount(amountCents)]
      .filter(Boolean)
      .join(" · ")
  }

  function localizeName(fullName: string): string {
    return fullName === DELETED_USER_NAME ? t("common:deletedUser") : fullName
  }

  function describeActor({ actorId, actorName }: RequestEvent): string {
    if (actorId === viewer.id) return t("history.you")
    const isFullName =
      viewer.role === "staff" || actorName === DELETED_USER_NAME
    return isFullName ? localizeName(actorName) : getFirstName(actorName)
  }

  /** Falls back to the area for a job whose text was erased. */
  function getRequestTitle({
    title,
    area,
  }: Pick<RequestSummary, "title" | "area">): string {
    return title.trim() || t(`common:area.${area}`)
  }

  return {
    describeStatus,
    describeEvent,
    describeActor,
    getRequestTitle,
    localizeName,
  }
}
