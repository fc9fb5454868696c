import { createAccounts } from "./accounts"
import type { DemoServer } from "./DemoUser"
import { DEMO_FIRM_DETAILS } from "./firm"
import { discardPastNotices } from "./queries"
import { addAgenda } from "./scenarios/agenda"
import { addRequestsAwaitingCustomer } from "./scenarios/awaitingCustomer"
import { addRequestsAwaitingStaff } from "./scenarios/awaitingStaff"
import { addBookedRequests } from "./scenarios/booked"
import { addClosedRequests } from "./scenarios/closed"
import { Timeline } from "./Timeline"

const HISTORY_WORKDAY_COUNT = 20

/**
 * Replays four weeks of `DEMO_FIRM`, which must exist, through the API. The
 * server's clock is moved back for that, and ends at the time at which it began.
 */
export async function seedDemoData(server: DemoServer): Promise<void> {
  const timeline = new Timeline(server.clock.now())
  server.clock.setTime(timeline.getWorkdayTime(-HISTORY_WORKDAY_COUNT, "09:00"))

  const users = await createAccounts(server)
  await users.owner.call("updateFirm", { body: DEMO_FIRM_DETAILS })

  const demo = { timeline, users }
  addClosedRequests(demo)
  addBookedRequests(demo)
  addRequestsAwaitingCustomer(demo)
  addRequestsAwaitingStaff(demo)
  addAgenda(demo)
  await timeline.runSteps(server.clock)
  await discardPastNotices(server.db, server.clock.now())

  await Promise.all(Object.values(users).map((user) => user.signOut()))
}
