import { expect, test } from "vitest"
import {
  canSetStatus,
  canTransition,
  CLOSED_STATUSES,
  REQUEST_STATUSES,
} from "../src"

function listManualMoves(role) {
  return REQUEST_STATUSES.flatMap((from) =>
    REQUEST_STATUSES.filter((to) => canSetStatus(role, from, to)).map(
      (to) => `${from} > ${to}`
    )
  )
}

test.each(CLOSED_STATUSES)("%s is final", (from) => {
  expect(REQUEST_STATUSES.filter((to) => canTransition(from, to))).toEqual([])
})

test("a customer can only cancel, and only before work starts", () => {
  expect(listManualMoves("customer")).toEqual([
    "submitted > cancelled",
    "quoted > cancelled",
    "scheduled > cancelled",
  ])
})

test("staff can also start and complete", () => {
  expect(listManualMoves("staff")).toEqual([
    "submitted > cancelled",
    "quoted > cancelled",
    "scheduled > in_progress",
    "scheduled > cancelled",
    "in_progress > completed",
  ])
})
