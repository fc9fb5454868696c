import fc from "fast-check"
import { expect, onTestFinished, test } from "vitest"
import {
  startSuiteServer,
  TOKEN_SECRET,
} from "../../../server/test/support/testServer"
import { createCustomer, signInOwner } from "../../../server/test/support/users"
import { createRunningClock } from "../../server/adjustableClock"
import {
  buildServer,
  LIFTED_LIMIT_SETTINGS,
  startServerProcess,
} from "../../server/serverProcess"
import { startSmsGateway } from "../../server/smsGateway"
import { createFaultySocket, SOCKET_FAULTS } from "../support/faultySocket"
import { waitUntil } from "../support/HeadlessPhone"
import { launchPhone } from "../support/serverPhone"

const SEED = 20270301
const MESSAGE_COUNT = 1000
const BATCH_SIZE = 250
const TIMEOUT_MS = 300_000
const TIMINGS = { replyTimeoutMs: 1000, heartbeatIntervalMs: 1000 }

// Creates the database and the users. The phones talk only to the two processes.
const setupServer = await startSuiteServer({ clock: createRunningClock() })

async function startServerPair() {
  const [build, gateway] = await Promise.all([buildServer(), startSmsGateway()])
  const settings = {
    ...LIFTED_LIMIT_SETTINGS,
    TOKEN_SECRET,
    DATABASE_URL: setupServer.databaseUrl,
    DATABASE_POOL_SIZE: "4",
    PHOTO_DIR: setupServer.photoDirectory,
    SMS_GATEWAY_URL: gateway.url,
  }
  const processes = await Promise.all(
    [0, 1].map(() => startServerProcess(build, settings))
  )
  onTestFinished(async () => {
    await Promise.all(processes.map(({ stop }) => stop("SIGKILL")))
    await Promise.all([build.remove(), gateway.close()])
  })

  return {
    urls: processes.map(({ url }) => url),
    async restartProcess(index) {
      const { url, stop } = processes[index]
      await stop("SIGKILL")
      const PORT = new URL(url).port
      processes[index] = await startServerProcess(build, { ...settings, PORT })
    },
  }
}

/** Gives each message a sender, and about one in 25 a fault. */
function planMessages() {
  const messageArbitrary = fc.record({
    phoneIndex: fc.nat(1),
    fault: fc.nat(99).map((index) => SOCKET_FAULTS[index]),
  })
  return fc
    .sample(fc.noBias(messageArbitrary), { seed: SEED, numRuns: MESSAGE_COUNT })
    .map((message, index) => ({
      ...message,
      text: `${message.phoneIndex}:${index}`,
    }))
}

function filterBySender(texts, phoneIndex) {
  return texts.filter((text) => text.startsWith(`${phoneIndex}:`))
}

test(
  "1,000 messages arrive once and in order through socket faults and server restarts",
  { timeout: TIMEOUT_MS },
  async () => {
    const customer = await createCustomer(setupServer)
    const users = [customer, await signInOwner(setupServer)]
    const { id: threadId } = await customer.call("getSupportThread")
    const { urls, restartProcess } = await startServerPair()
    const plan = planMessages()
    const faultsByText = new Map(
      plan.filter(({ fault }) => fault).map(({ text, fault }) => [text, fault])
    )
    expect(new Set(faultsByText.values())).toEqual(new Set(SOCKET_FAULTS))

    const phones = []
    for (const [index, user] of users.entries()) {
      const phone = await launchPhone(
        { ...setupServer, url: urls[index] },
        user,
        {
          chatSocket: createFaultySocket(urls, faultsByText),
          timings: TIMINGS,
        }
      )
      await phone.openThread(threadId)
      phones.push(phone)
    }
    function countUnsent() {
      return phones.flatMap(({ outboxItems }) => outboxItems).length
    }

    for (let offset = 0; offset < MESSAGE_COUNT; offset += BATCH_SIZE) {
      for (const { phoneIndex, text } of plan.slice(
        offset,
        offset + BATCH_SIZE
      )) {
        phones[phoneIndex].sendMessage(threadId, text)
      }
      await waitUntil(() => countUnsent() < BATCH_SIZE / 2, TIMEOUT_MS)
      await restartProcess((offset / BATCH_SIZE) % urls.length)
    }
    await waitUntil(() => countUnsent() === 0, TIMEOUT_MS)

    const rows = await setupServer.db.query(
      "SELECT text FROM messages ORDER BY sequence"
    )
    const storedTexts = rows.map(({ text }) => text)
    const plannedTexts = plan.map(({ text }) => text)
    expect(faultsByText.size).toBe(0)
    for (const [index, phone] of phones.entries()) {
      expect(filterBySender(storedTexts, index)).toEqual(
        filterBySender(plannedTexts, index)
      )
      await waitUntil(
        () => phone.listMessageTexts(threadId).at(-1) === storedTexts.at(-1)
      )
      expect(phone.listMessageTexts(threadId)).toEqual(storedTexts)
    }
  }
)
