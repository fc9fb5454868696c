import { createRequire } from "node:module"
import { DEMO_FIRM } from "../../../dev/demo/firm"
import { seedDemoData } from "../../../dev/demo/seedDemoData"
import { createRunningClock } from "../../../dev/server/adjustableClock"
import { startTestServer } from "../../../server/test/support/startTestServer"
import { test as baseTest } from "../../support/fixtures"
import { AppDriver } from "./AppDriver"
import { lengthenTexts } from "./longTexts"
import { VARIANTS } from "./variants"

// The app workspace is CommonJS.
const require = createRequire(import.meta.url)
const LABELS_BY_LANGUAGE = {
  ...require("../../../app/src/locales/en/index.ts"),
  ...require("../../../app/src/locales/it/index.ts"),
}

/** Thursday, 10:40 in Rome: some of the day's visits are done, some started and some ahead. */
const START_TIME = "2027-03-04T09:40:00Z"

export const test = baseTest.extend({
  variant: [VARIANTS.regular, { option: true, scope: "worker" }],
  hasDemoData: true,

  /** Seeded once for all of a worker's tours, so a tour must not change a record that a later one needs. */
  demoServer: [
    async ({ variant }, use) => {
      const clock = createRunningClock()
      clock.setTime(START_TIME)
      const server = await startTestServer({ firm: DEMO_FIRM, clock })
      try {
        await seedDemoData(server)
        if (variant.hasLongTexts) await lengthenTexts(server.db)
        await use(server)
      } finally {
        await server.stop()
      }
    },
    { scope: "worker" },
  ],

  async server({ demoServer }, use) {
    demoServer.clock.setTime(START_TIME)
    await demoServer.db.query("DELETE FROM sessions")
    await use(demoServer)
  },

  /** `runTour(tour, onCapture)` calls `onCapture(app, name, options)` at each of the tour's states. */
  runTour: ({ variant, server, openPhone }, use) =>
    use((tour, onCapture) => {
      const labels = LABELS_BY_LANGUAGE[variant.language]
      async function openApp(options) {
        const phone = await openPhone({ ...variant.phoneOptions, ...options })
        return new AppDriver(phone, labels, onCapture)
      }
      return tour({ server, labels, openApp })
    }),
})
