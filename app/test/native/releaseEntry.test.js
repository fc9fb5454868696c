// The suites share one test file, because each file loads the whole app and seeds a database.
import { setPhoneTime, unrefTimers } from "./support/clock"
import { forbidConsoleOutput } from "./support/consoleOutput"
import { connectPhone } from "./support/network"
import { server, startServer } from "./support/server"
import "./suites/launch"
import "./suites/renderFaults"
import "./suites/screens"
import "./suites/system"
import "./suites/coreJob"

beforeAll(unrefTimers)
beforeAll(startServer)
beforeEach(async () => {
  connectPhone(server)
  setPhoneTime(await server.getTime())
})
forbidConsoleOutput()
afterAll(() => server.stop())
