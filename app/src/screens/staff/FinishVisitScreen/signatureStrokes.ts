import { LIMITS, SIGNATURE_CANVAS, type Signature } from "@fusewell/contract"

const MIN_POINT_DISTANCE = 3

type Point = [x: number, y: number]

function clampToCanvas(value: number, max: number): number {
  return Math.min(Math.max(Math.round(value), 0), max)
}

function isFull(signature: Signature): boolean {
  return (
    signature.reduce((pointCount, stroke) => pointCount + stroke.length, 0) >=
    LIMITS.maxSignaturePoints
  )
}

/** Converts a touch on a pad that is `padWidth` wide to a point on `SIGNATURE_CANVAS`. */
export function toCanvasPoint(
  { x, y }: { x: number; y: number },
  padWidth: number
): Point {
  const scale = SIGNATURE_CANVAS.width / padWidth
  return [
    clampToCanvas(x * scale, SIGNATURE_CANVAS.width),
    clampToCanvas(y * scale, SIGNATURE_CANVAS.height),
  ]
}

export function startStroke(signature: Signature, point: Point): Signature {
  return isFull(signature) ? signature : [...signature, [point]]
}

export function extendStroke(signature: Signature, point: Point): Signature {
  const stroke = signature.at(-1) ?? []
  const [lastX, lastY] = stroke.at(-1) ?? point
  const distance = Math.hypot(point[0] - lastX, point[1] - lastY)
  if (distance < MIN_POINT_DISTANCE || isFull(signature)) return signature
  return [...signature.slice(0, -1), [...stroke, point]]
}
