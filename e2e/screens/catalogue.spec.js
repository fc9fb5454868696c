import { expect } from "@playwright/test"
import { findAxeViolations } from "./support/findAxeViolations"
import { findLayoutFaults } from "./support/findLayoutFaults"
import { test } from "./support/fixtures"
import { VARIANTS } from "./support/variants"
import { TOURS } from "./tours"

// The narrowest phone with the longest texts is the first to overflow or to shrink a target.
test.use({ variant: VARIANTS.small })
// One worker runs all tours, and seeds the demo firm once.
test.describe.configure({ mode: "default" })

async function findFaults(app) {
  const { page } = app
  const faults = [
    ...(await page.evaluate(findLayoutFaults)),
    ...(await findAxeViolations(page)),
  ]
  // The schemes differ only in colour, and the next state starts in the one that this ends in.
  const isDark = await page.evaluate(
    () => matchMedia("(prefers-color-scheme: dark)").matches
  )
  await app.setColorScheme(isDark ? "light" : "dark")
  return [
    ...faults,
    ...(await findAxeViolations(page, { runOnly: ["color-contrast"] })),
  ]
}

for (const tour of TOURS) {
  test(`every state of ${tour.name} is accessible and fits the screen`, ({
    runTour,
  }) =>
    runTour(tour, async (app, stateName) => {
      expect.soft(await findFaults(app), stateName).toEqual([])
    }))
}
