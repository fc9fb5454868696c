// The child process of `startServer`: Jest's React Native environment cannot load the server.
import { DEMO_FIRM } from "../../../../dev/demo/firm"
import { renderPicture } from "../../../../dev/demo/pictures"
import { seedDemoData } from "../../../../dev/demo/seedDemoData"
import { findLatestCode } from "../../../../dev/sentMessage"
import { createRunningClock } from "../../../../dev/server/adjustableClock"
import { startTestServer } from "../../../../server/test/support/startTestServer"
import { signIn } from "../../../../server/test/support/users"

/** Thursday, 10:40 in Rome. */
const START_TIME = "2027-03-04T09:40:00Z"

const clock = createRunningClock()
clock.setTime(START_TIME)
const server = await startTestServer({ firm: DEMO_FIRM, clock })
process.once("disconnect", server.stop)

const usersByPhone = {}

const procedures = {
  seedDemoData: () => seedDemoData(server),
  getTime: () => clock.now().getTime(),
  renderPhoto: () => renderPicture("airConditioner"),
  findLatestCode: (phoneNumber) => findLatestCode(server.texts, phoneNumber),
  createTokens: async (phoneNumber) =>
    (await signIn(server, phoneNumber)).tokens,
  async callRoute(phoneNumber, name, input) {
    usersByPhone[phoneNumber] ??= signIn(server, phoneNumber)
    return (await usersByPhone[phoneNumber]).call(name, input)
  },
}

process.on("message", async ({ id, name, args }) => {
  try {
    process.send({ id, result: await procedures[name](...args) })
  } catch (error) {
    process.send({ id, error })
  }
})
process.send({ id: "url", result: server.url })
