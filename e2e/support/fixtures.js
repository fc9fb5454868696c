import { test as baseTest, expect } from "@playwright/test"
import { preview } from "vite"
import { DEMO_FIRM } from "../../dev/demo/firm"
import { seedDemoData } from "../../dev/demo/seedDemoData"
import { createRunningClock } from "../../dev/server/adjustableClock"
import { LOOPBACK_HOST } from "../../dev/server/localServer"
import { createGatewayPlugin } from "../../dev/vite/gatewayPlugin"
import {
  START_TIME,
  startTestServer,
  TEST_FIRM,
} from "../../server/test/support/startTestServer"
import {
  createCustomer,
  createTechnician,
  signIn,
} from "../../server/test/support/users"
import { BUILD_DIRECTORY } from "./buildApp"
import { launchPhone } from "./launchPhone"
import { createPage } from "./pages"

export { expect }

export const test = baseTest.extend({
  /** The server's and the phones' clocks run on from here, whatever today's date is. */
  startTime: [START_TIME, { option: true }],
  /** Starts with the demo firm of `npm run dev` in place of an empty one. */
  hasDemoData: [false, { option: true }],

  firm: ({ hasDemoData }, use) => use(hasDemoData ? DEMO_FIRM : TEST_FIRM),

  /** The real server, on a database that only this test uses. */
  async server({ firm, startTime, hasDemoData }, use) {
    const clock = createRunningClock()
    clock.setTime(startTime)
    const server = await startTestServer({ firm, clock })
    try {
      if (hasDemoData) await seedDemoData(server)
      await use(server)
    } finally {
      await server.stop()
    }
  },

  owner: async ({ server, firm }, use) =>
    use(await signIn(server, firm.ownerPhone)),
  customer: async ({ server }, use) => use(await createCustomer(server)),
  technician: async ({ server, owner }, use) =>
    use(await createTechnician(server, owner)),

  buildDirectory: [BUILD_DIRECTORY, { option: true }],
  /** Where the app's calls and socket go. */
  apiUrl: ({ server }, use) => use(server.url),

  async appUrl({ server, apiUrl, buildDirectory }, use) {
    const appServer = await preview({
      configFile: false,
      logLevel: "silent",
      plugins: [createGatewayPlugin(apiUrl, server.sentMessages)],
      build: { outDir: buildDirectory },
      preview: { host: LOOPBACK_HOST, port: 0 },
    })
    await use(appServer.resolvedUrls.local[0])
    await appServer.close()
  },

  /** Opens a blank page in a new browser context. Any page error or console error fails the test. */
  async openPage({ browser, server, appUrl }, use) {
    const pages = []
    const errors = []
    await use(async (contextOptions) => {
      const context = await browser.newContext({
        baseURL: appUrl,
        ...contextOptions,
      })
      const page = await createPage(context, server.clock, errors)
      pages.push(page)
      return page
    })
    await Promise.all(pages.map((page) => page.context().close()))
    expect(errors, "errors in the browser").toEqual([])
  },

  /** `openPhone({ user, ...options })` launches the app on a new phone, signed out without `user`. */
  openPhone: ({ server, openPage }, use) =>
    use(async ({ user, ...options } = {}) => {
      const session = user && (await signIn(server, user.phone))
      return launchPhone(openPage, { tokens: session?.tokens, ...options })
    }),
})
