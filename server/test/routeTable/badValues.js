import * as z from "zod"

const NESTING_DEPTH = 1000

/** Values that no field of any route or frame accepts. */
export const INVALID_VALUES = {
  "a huge string": "x".repeat(5000),
  "a NUL byte": "abc\0def ghij",
  "an unpaired surrogate": "abc\ud800def ghij",
  "deep nesting": JSON.parse(
    "[".repeat(NESTING_DEPTH) + "]".repeat(NESTING_DEPTH)
  ),
  "a huge number": 1e300,
  "a huge array": Array(2000).fill(true),
}

function encodeCursor(key) {
  return Buffer.from(JSON.stringify(key)).toString("base64url")
}

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"

/** Values that some fields accept, and that must cause no server error in any. */
export const BOUNDARY_VALUES = [
  null,
  true,
  {},
  [],
  "",
  -1,
  0,
  0.5,
  2 ** 31,
  1e9,
  "99999999999999999999",
  "%_\\'\";--",
  UNKNOWN_ID,
  "0000-01-01T00:00:00Z",
  "2000-01-01T00:00:00+23:59",
  "2199-12-31T23:59:59-23:59",
  "2027-02-30",
  "2199-12-31",
]

export const FORGED_CURSORS = [
  [2 ** 40],
  [2 ** 40, 2 ** 40],
  ["\0", UNKNOWN_ID],
  ["2027-03-01T00:00:00+23:59", UNKNOWN_ID],
  ["2027-03-01T00:00:00+23:59", 1],
].map(encodeCursor)

function listNodePaths(node, path) {
  const variants = node.anyOf ?? node.oneOf
  if (variants) {
    return variants.flatMap((variant) => listNodePaths(variant, path))
  }

  const children = node.items
    ? [[0, node.items]]
    : Object.entries(node.properties ?? {})
  return [
    path,
    ...children.flatMap(([key, child]) => listNodePaths(child, [...path, key])),
  ]
}

/** Lists the path of every field of `schema`, nested ones included. */
export function listFieldPaths(schema) {
  const paths = listNodePaths(z.toJSONSchema(schema, { io: "input" }), [])
  const pathsByName = new Map(paths.map((path) => [path.join("."), path]))
  pathsByName.delete("")
  return [...pathsByName.values()]
}

/** Returns a copy of `container` with `value` at `path`. */
export function replaceAtPath(container, [key, ...remainingPath], value) {
  const copy =
    typeof key === "number" ? [...(container ?? [])] : { ...container }
  copy[key] =
    remainingPath.length > 0
      ? replaceAtPath(copy[key], remainingPath, value)
      : value
  return copy
}
