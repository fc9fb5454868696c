import { LIMITS, signatureSchema } from "@fusewell/contract"
import {
  extendStroke,
  startStroke,
  toCanvasPoint,
} from "screens/staff/FinishVisitScreen/signatureStrokes"
import { expect, test } from "vitest"

test("a touch is scaled from the pad to the canvas", () => {
  expect(toCanvasPoint({ x: 150.2, y: 75 }, 300)).toEqual([300, 150])
})

test("a touch outside the pad stays on the canvas", () => {
  expect(toCanvasPoint({ x: -20, y: 900 }, 300)).toEqual([0, 300])
})

test("an endless stroke stops at the limit that the server accepts", () => {
  let signature = startStroke([], [0, 0])
  for (let index = 1; index <= LIMITS.maxSignaturePoints; index++) {
    signature = extendStroke(signature, [(index % 2) * 100, 0])
  }
  signature = startStroke(signature, [5, 5])

  expect(signatureSchema.parse(signature).flat()).toHaveLength(
    LIMITS.maxSignaturePoints
  )
})
