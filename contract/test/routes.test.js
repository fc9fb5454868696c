import { expect, test } from "vitest"
import { routes } from "../src"

test("no route is shadowed by an earlier one", () => {
  const definitions = Object.values(routes)
  const shadowedRoutes = definitions.filter((route, index) =>
    definitions
      .slice(0, index)
      .some(
        ({ method, path }) =>
          method === route.method &&
          new RegExp(`^${path.replace(":id", "[^/]+")}$`).test(route.path)
      )
  )
  expect(shadowedRoutes).toEqual([])
})

test("every path parameter is validated", () => {
  const unvalidatedRoutes = Object.values(routes).filter(
    (route) => route.path.includes(":") && !route.params
  )
  expect(unvalidatedRoutes).toEqual([])
})
