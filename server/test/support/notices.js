import { millisecondsInMinute } from "date-fns/constants"
import { beforeEach, vi } from "vitest"
import { dispatchDueNotices } from "../../src/notices/queue/queueNotices"
import { DeliveryError } from "../../src/senders/DeliveryError"
import { createRequest } from "./requests"
import { saveConfirmedEmail } from "./signInCalls"
import { START_TIME, startSuiteServer } from "./testServer"

export const WAIT_OPTIONS = { timeout: 30_000, interval: 10 }

/** Starts a suite's server. Each test begins at `START_TIME` with no visit, notice or message. */
export async function startNoticeServer(overrides) {
  const server = await startSuiteServer(overrides)
  beforeEach(async () => {
    vi.restoreAllMocks()
    await server.db.query("DELETE FROM notices")
    await server.db.query("DELETE FROM threads")
    await server.db.query("DELETE FROM requests")
    await waitForJobs(server)
    server.clock.setTime(START_TIME)
    server.sentMessages.length = 0
  })
  return server
}

export function waitForJobs({ db }) {
  return vi.waitUntil(async () => {
    const jobs = await db.query(
      "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'sendNotice'"
    )
    return jobs.length === 0
  }, WAIT_OPTIONS)
}

/** Advances the clock by `delayMin`, and resolves once every due notice has had its attempt. */
export async function runDueNotices(server, delayMin = 1) {
  server.clock.advanceTime(delayMin * millisecondsInMinute)
  await dispatchDueNotices(server.context)
  await waitForJobs(server)
}

/** Lists the texts and mails that `user` received, without one-time codes. */
export function listNotices(server, user) {
  return server.sentMessages.filter(
    ({ to, text }) =>
      [user.phone, user.email].includes(to) && !/\bcod(e|ice)\b/.test(text)
  )
}

export function listNoticeTexts(server, user) {
  return listNotices(server, user).map(({ text }) => text)
}

export function listNoticeChannels(server, user) {
  return listNotices(server, user)
    .map(({ channel }) => channel)
    .sort()
}

/** Makes every SMS fail until the returned mock is restored. */
export function failSmsGateway(server) {
  return vi
    .spyOn(server.context.smsSender, "sendSms")
    .mockRejectedValue(new DeliveryError("sms_unreachable"))
}

export function createEmergency(customer, fields) {
  return createRequest(customer, { area: "emergency_electrical", ...fields })
}

export function disableNotifications(user) {
  return user.call("updateMe", { body: { pushEnabled: false } })
}

/** Resolves with `user` and their new, confirmed `email`. */
export async function addConfirmedEmail(server, user) {
  const { email } = await saveConfirmedEmail(
    server,
    user,
    `${user.id}@example.com`
  )
  return { ...user, email }
}
