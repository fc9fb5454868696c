import { expect } from "@playwright/test"
import { findLayoutFaults } from "./support/findLayoutFaults"
import { test } from "./support/fixtures"
import { saveScreenshots } from "./support/saveScreenshots"
import { TOURS } from "./tours"

for (const tour of TOURS) {
  test(tour.name, ({ runTour, variant }, { project }) =>
    runTour(tour, async (app, name, options) => {
      for (const colorScheme of variant.colorSchemes) {
        await app.setColorScheme(colorScheme)
        await saveScreenshots(
          app,
          `${name}/${project.name}-${colorScheme}`,
          options
        )
      }
      expect.soft(await app.page.evaluate(findLayoutFaults), name).toEqual([])
    })
  )
}
