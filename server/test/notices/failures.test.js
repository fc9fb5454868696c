import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest"
import { sendNotice } from "../../src/notices/delivery/sendNotice"
import { createSmtpSender } from "../../src/senders/smtpSender"
import {
  addConfirmedEmail,
  failSmsGateway,
  listNoticeChannels,
  listNotices,
  listNoticeTexts,
  runDueNotices,
  startNoticeServer,
} from "../support/notices"
import { acceptQuote, createRequest, sendQuote } from "../support/requests"
import { bookVisit, cancelVisit } from "../support/scheduling"
import { startSmtpServer } from "../support/smtpServer"
import { openSocket } from "../support/socket"
import { createCustomer, signInOwner } from "../support/users"

const MINUTES_IN_DAY = 24 * 60

const server = await startNoticeServer()
const owner = await signInOwner(server)
let customer
let request

beforeEach(async () => {
  customer = await createCustomer(server)
  request = await createRequest(customer)
})

async function runEachMinute(minuteCount) {
  for (let minute = 0; minute < minuteCount; minute++) {
    await runDueNotices(server, 1)
  }
}

async function listUndeliveredNotices() {
  const detail = await owner.call("getOfficeDetail", {
    params: { id: request.id },
  })
  return detail.undeliveredNotices
}

describe("with the gateway down for an hour", () => {
  test("every notice still due leaves within 5 minutes of its return", async () => {
    const sendSms = failSmsGateway(server)
    await bookVisit(owner, request, "2027-03-01T15:00")
    await sendQuote(owner, request)
    await runEachMinute(60)
    sendSms.mockRestore()
    await runEachMinute(4)

    expect(listNoticeTexts(server, customer).sort()).toEqual([
      expect.stringContaining("Your quote"),
      expect.stringContaining("is booked"),
    ])
  })

  test("a visit cancelled meanwhile sends only its cancellation", async () => {
    const sendSms = failSmsGateway(server)
    server.clock.setTime("2027-03-01T14:55+01:00")
    const visit = await bookVisit(owner, request, "2027-03-02T09:00")
    await runDueNotices(server, 70)
    await cancelVisit(owner, visit)
    sendSms.mockRestore()
    await runEachMinute(4)

    expect(listNoticeTexts(server, customer)).toEqual([
      expect.stringContaining("is cancelled"),
    ])
  })
})

describe("staff", () => {
  let sendSms
  let quote

  beforeEach(async () => {
    sendSms = failSmsGateway(server)
    quote = await sendQuote(owner, request)
  })

  test("see no notice that has yet to be tried", async () => {
    expect(await listUndeliveredNotices()).toEqual([])
  })

  test("see a failed notice on its request", async () => {
    await runDueNotices(server)

    expect(await listUndeliveredNotices()).toMatchObject([
      {
        topic: "quote",
        channel: "sms",
        recipientName: "Anna Ferri",
        isRetrying: true,
      },
    ])
  })

  test("get a live event for the first failure and for the delivery", async () => {
    const socket = await openSocket(server, owner)
    await runEachMinute(3)
    sendSms.mockRestore()
    await runEachMinute(4)
    await socket.flushFrames()

    const frame = { type: "office:changed", requestId: request.id }
    expect(socket.listFrames("office:changed")).toEqual([frame, frame])
    expect(await listUndeliveredNotices()).toEqual([])
  })

  test("see that retries stop after a day", async () => {
    await runDueNotices(server)
    await runDueNotices(server, MINUTES_IN_DAY)
    await runDueNotices(server, 120)

    expect(await listUndeliveredNotices()).toMatchObject([
      { isRetrying: false },
    ])
    expect(sendSms).toHaveBeenCalledTimes(2)
  })

  test("stop seeing an abandoned notice once it is obsolete", async () => {
    await runDueNotices(server)
    await runDueNotices(server, MINUTES_IN_DAY)
    await acceptQuote(customer, quote)
    await runDueNotices(server, 60)

    expect(await listUndeliveredNotices()).toEqual([])
  })
})

test("a gateway's own words reach neither the database nor the log", async () => {
  failSmsGateway(server).mockRejectedValue(
    new Error(`No route to ${customer.phone}`)
  )
  await sendQuote(owner, request)
  await runDueNotices(server)

  expect(await server.db.query("SELECT error_code FROM notices")).toEqual([
    { error_code: "internal_error" },
  ])
  expect(server.logLines.join()).not.toContain(customer.phone)
})

describe("a mail", () => {
  beforeEach(async () => {
    customer = await addConfirmedEmail(server, customer)
    await sendQuote(owner, request)
  })

  async function routeMailToSmtpServer(options) {
    const smtpServer = await startSmtpServer(options)
    const { sendMail } = createSmtpSender({
      url: `smtp://${smtpServer.address}`,
      from: "office@example.com",
    })
    vi.spyOn(server.context.mailSender, "sendMail").mockImplementation(sendMail)
    return smtpServer
  }

  function createRefusal(responseCode) {
    const error = Object.assign(new Error("Refused"), { responseCode })
    return { onRcptTo: (_address, _session, callback) => callback(error) }
  }

  test("reaches an SMTP server with a text part and an HTML part", async () => {
    const { mails } = await routeMailToSmtpServer()
    await runDueNotices(server)

    expect(mails).toMatchObject([
      {
        recipients: [customer.email],
        source: expect.stringMatching(/text\/plain.*text\/html/s),
      },
    ])
  })

  test("that is refused for good is sent as an SMS", async () => {
    await routeMailToSmtpServer(createRefusal(550))
    await runEachMinute(2)

    expect(listNoticeChannels(server, customer)).toEqual(["sms"])
  })

  test("that is refused for now stays a mail", async () => {
    await routeMailToSmtpServer(createRefusal(451))
    await runEachMinute(2)

    expect(await listUndeliveredNotices()).toMatchObject([
      { channel: "email", isRetrying: true },
    ])
  })
})

test("two servers that run the same job send its notice once", async () => {
  const peer = await server.startPeer()
  onTestFinished(peer.stop)
  await sendQuote(owner, request)
  const { id: noticeId, due_at: dueAt } = await server.db.queryOne(
    "SELECT id, due_at FROM notices"
  )
  server.clock.setTime(dueAt)
  await Promise.all(
    [server, peer, server, peer].map(({ context }) =>
      sendNotice(context, { noticeId })
    )
  )
  await runDueNotices(server, 0)

  expect(listNotices(server, customer)).toHaveLength(1)
})
