import { routes } from "@fusewell/contract"
import { describe, expect, test } from "vitest"
import { startSuiteServer } from "../support/testServer"
import { signInOwner } from "../support/users"
import {
  BOUNDARY_VALUES,
  FORGED_CURSORS,
  INVALID_VALUES,
  listFieldPaths,
  replaceAtPath,
} from "./badValues"
import { createScenario, EXAMPLE_FACTORIES } from "./examples"

const server = await startSuiteServer()
const owner = await signInOwner(server)

const INPUT_PARTS = ["params", "query", "body"]
const routesWithInput = Object.entries(routes).filter(([, route]) =>
  INPUT_PARTS.some((part) => route[part])
)

async function prepareCall(routeName) {
  const scenario = await createScenario(server, owner)
  const isStaffRoute = ["staff", "owner"].includes(routes[routeName].access)
  return {
    caller: isStaffRoute ? owner : scenario.customer,
    input: await EXAMPLE_FACTORIES[routeName](scenario),
  }
}

function listInputPaths(route, input) {
  return INPUT_PARTS.filter((part) => route[part]).flatMap((part) => {
    // Of a union, only the variant that the example uses has fields that count.
    const schema =
      route[part].options?.find(
        (option) => option.safeParse(input[part]).success
      ) ?? route[part]
    return listFieldPaths(schema).map((path) => [part, ...path])
  })
}

/** Sends the route's example once for each field and each of `listValues(path)`. */
async function sendVariants(routeName, listValues) {
  const results = []
  let call = await prepareCall(routeName)
  for (const path of listInputPaths(routes[routeName], call.input)) {
    for (const value of listValues(path)) {
      const { status } = await call.caller.send(
        routeName,
        replaceAtPath(call.input, path, value)
      )
      results.push({
        field: path.join("."),
        value: JSON.stringify(value).slice(0, 40),
        status,
      })
      // An accepted write uses up the example's record.
      if (status < 300 && routes[routeName].method !== "GET") {
        call = await prepareCall(routeName)
      }
    }
  }
  return results
}

describe.each(routesWithInput)("%s", (routeName, route) => {
  test("refuses an invalid value in any field with 400", async () => {
    // A URL or a form field carries only well-formed strings.
    const invalidStrings = [
      INVALID_VALUES["a huge string"],
      INVALID_VALUES["a NUL byte"],
    ]
    const results = await sendVariants(routeName, ([part]) =>
      part === "body" && !route.isMultipart
        ? Object.values(INVALID_VALUES)
        : invalidStrings
    )

    expect(results).not.toEqual([])
    expect(results.filter(({ status }) => status !== 400)).toEqual([])
  })

  test("has no server error for a boundary value in any field", async () => {
    const results = await sendVariants(routeName, (path) =>
      path.at(-1) === "cursor" ? FORGED_CURSORS : BOUNDARY_VALUES
    )

    expect(results.filter(({ status }) => status >= 500)).toEqual([])
  })

  if (route.body && !route.isMultipart) {
    test.each([
      ["malformed JSON", '{"title":', 400],
      ["a JSON scalar", "null", 400],
      ["bytes that are not UTF-8", Buffer.from([0x7b, 0xff, 0xfe, 0x7d]), 400],
      [
        "50,000 levels of nesting",
        "[".repeat(50_000) + "]".repeat(50_000),
        400,
      ],
      [
        "an oversized body",
        JSON.stringify({ padding: "x".repeat(200_000) }),
        413,
      ],
    ])("answers %s with a 4xx", async (_name, body, expectedStatus) => {
      const { caller, input } = await prepareCall(routeName)
      const response = await fetch(
        server.url + route.path.replace(":id", input.params?.id),
        {
          method: route.method,
          headers: { authorization: `Bearer ${await caller.getAccessToken()}` },
          body,
        }
      )

      expect(response.status).toBe(expectedStatus)
    })
  }
})

test("a path with malformed percent-encoding is 400", async () => {
  expect(await fetch(`${server.url}/requests/%E0%A4%A`)).toMatchObject({
    status: 400,
  })
})
