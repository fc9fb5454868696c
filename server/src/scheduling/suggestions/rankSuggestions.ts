import {
  getTrade,
  suggestionReasonSchema,
  type SlotSuggestion,
  type SuggestionReason,
} from "@fusewell/contract"
import { millisecondsInHour } from "date-fns/constants"
import { formatFirmTime } from "../../firm/firmTime"
import {
  haveOverlap,
  listCandidates,
  listSearchDays,
  type Candidate,
  type StartRules,
  type SuggestionInput,
} from "./listCandidates"
import type { RequestNeeds } from "./queries"

const BEST_COUNT = 3
const SUGGESTION_COUNT = 6
const MIDDAY_START_MIN = 11 * 60
const AFTERNOON_START_MIN = 14 * 60

/** A candidate's cost is the customer's wait in hours, plus the penalties that apply to it. */
interface RankingRules extends StartRules {
  penalties: {
    offeredElsewhere: number
    /** Spreads the best three over days. */
    repeatedDate: number
    outsidePreferredWindows: number
    otherTown: number
    /** Spreads the suggestions over morning, midday and afternoon. */
    repeatedDayPart: number
  }
}

// Each of these outweighs the next, and any wait.
const OFFERED_ELSEWHERE_PENALTY = 1e9
const REPEATED_DATE_PENALTY = 1e8
const OUTSIDE_WINDOWS_PENALTY = 1e7
/** Breaks a tie in favor of the technician with fewer visits that day. */
const PENALTY_PER_VISIT = 0.001

const RULES = {
  emergency: {
    leadMin: 15,
    stepMin: 15,
    travelMin: 0,
    penalties: {
      offeredElsewhere: 0,
      repeatedDate: 0,
      outsidePreferredWindows: 0,
      otherTown: 0.1,
      repeatedDayPart: 0,
    },
  },
  urgent: {
    leadMin: 60,
    stepMin: 30,
    travelMin: 15,
    penalties: {
      offeredElsewhere: 4,
      repeatedDate: 0,
      outsidePreferredWindows: OUTSIDE_WINDOWS_PENALTY,
      otherTown: 1,
      repeatedDayPart: 5,
    },
  },
  routine: {
    leadMin: 180,
    stepMin: 30,
    travelMin: 15,
    penalties: {
      offeredElsewhere: OFFERED_ELSEWHERE_PENALTY,
      repeatedDate: REPEATED_DATE_PENALTY,
      outsidePreferredWindows: OUTSIDE_WINDOWS_PENALTY,
      otherTown: 48,
      repeatedDayPart: 12,
    },
  },
} satisfies Record<string, RankingRules>

function getRules({ area, isUrgent }: RequestNeeds): RankingRules {
  if (area === "emergency_electrical") return RULES.emergency
  return isUrgent ? RULES.urgent : RULES.routine
}

/** Returns those with the request's trade or, when nobody has it, everyone who makes visits. */
function listEligibleTechnicians({ technicians, request }: SuggestionInput) {
  const specialists = technicians.filter(({ trades }) =>
    trades.includes(getTrade(request.area))
  )
  return specialists.length > 0
    ? specialists
    : technicians.filter(({ trades }) => trades.length > 0)
}

function getDayPart({ minuteOfDay }: Candidate) {
  if (minuteOfDay < MIDDAY_START_MIN) return "morning"
  return minuteOfDay < AFTERNOON_START_MIN ? "midday" : "afternoon"
}

function computeCost(
  candidate: Candidate,
  chosen: Candidate[],
  { penalties }: RankingRules,
  now: Date
): number {
  let cost =
    (candidate.startMs - now.getTime()) / millisecondsInHour +
    candidate.visitCount * PENALTY_PER_VISIT
  if (candidate.isOfferedElsewhere) cost += penalties.offeredElsewhere
  if (!candidate.isPreferred) cost += penalties.outsidePreferredWindows
  if (!candidate.isSameTown) cost += penalties.otherTown
  for (const other of chosen) {
    if (chosen.length < BEST_COUNT && other.date === candidate.date) {
      cost += penalties.repeatedDate
    }
    if (getDayPart(other) === getDayPart(candidate)) {
      cost += penalties.repeatedDayPart
    }
  }
  return cost
}

/** Repeatedly takes the cheapest candidate that overlaps none already taken. */
function chooseCandidates(
  candidates: Candidate[],
  rules: RankingRules,
  now: Date
): Candidate[] {
  const chosen: Candidate[] = []
  let remaining = candidates
  while (chosen.length < SUGGESTION_COUNT && remaining.length > 0) {
    const { candidate: cheapest } = remaining
      .map((candidate) => ({
        candidate,
        cost: computeCost(candidate, chosen, rules, now),
      }))
      .reduce((best, entry) => (entry.cost < best.cost ? entry : best))
    chosen.push(cheapest)
    remaining = remaining.filter(
      (candidate) => !haveOverlap(candidate, cheapest)
    )
  }
  return chosen
}

/** Returns the three best times to offer, followed by runners-up. No two of them overlap. */
export function rankSuggestions(input: SuggestionInput): SlotSuggestion[] {
  const { request, now, timeZone, durationMin } = input
  const rules = getRules(request)
  const days = listSearchDays(request.preferredWindows, now, timeZone)
  const candidates = listEligibleTechnicians(input).flatMap((technician) =>
    listCandidates(input, rules, technician, days)
  )
  const soonestStartMs = candidates.reduce(
    (soonest, { startMs }) => Math.min(soonest, startMs),
    Infinity
  )

  return chooseCandidates(candidates, rules, now).map(
    ({ technician, ...candidate }) => {
      const hasReason: Record<SuggestionReason, boolean> = {
        preferred_window: candidate.isPreferred,
        same_town: candidate.isSameTown,
        soonest: candidate.startMs === soonestStartMs,
        trade_match: technician.trades.includes(getTrade(request.area)),
      }
      return {
        start: formatFirmTime(new Date(candidate.startMs), timeZone),
        end: formatFirmTime(new Date(candidate.endMs), timeZone),
        durationMin,
        technicianId: technician.id,
        technicianName: technician.fullName,
        reasons: suggestionReasonSchema.options.filter(
          (reason) => hasReason[reason]
        ),
      }
    }
  )
}
