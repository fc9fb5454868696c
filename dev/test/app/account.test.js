import { chatApi } from "services/api/chatApi"
import { officeApi } from "services/api/officeApi"
import { requestApi } from "services/api/requestApi"
import { getWeekAgendaArgs, schedulingApi } from "services/api/schedulingApi"
import { expect, test } from "vitest"
import {
  createMarkedCustomer,
  createTracePattern,
  MARKER,
} from "../../../server/test/support/erasure"
import { startSuiteServer } from "../../../server/test/support/testServer"
import { createCustomer, signInOwner } from "../../../server/test/support/users"
import { waitUntil } from "../support/HeadlessPhone"
import { launchPhone } from "../support/serverPhone"

const server = await startSuiteServer()
const owner = await signInOwner(server)

/** Puts the customer's data in the cache, a draft, a failed outbox item and the files. */
async function fillPhone(phone, customer) {
  const { scheduledRequest, completedRequest, upcomingVisit } = customer
  await phone.openQuery(requestApi.endpoints.listRequests, { query: {} })
  await phone.visitQuery(chatApi.endpoints.listThreads, { query: {} })
  await phone.visitQuery(
    chatApi.endpoints.listMessages,
    customer.supportThread.id
  )
  for (const { id, threadId, photos } of [scheduledRequest, completedRequest]) {
    await phone.openQuery(requestApi.endpoints.getRequest, { params: { id } })
    await phone.openThread(threadId)
    await phone.engine.photoCache.loadPhoto(photos[0].id, "thumbnail")
  }
  if (phone.user.role === "staff") {
    const params = { id: completedRequest.id }
    await phone.visitQuery(officeApi.endpoints.getOfficeDetail, { params })
    await phone.visitQuery(
      schedulingApi.endpoints.getAgenda,
      getWeekAgendaArgs(upcomingVisit.start)
    )
  }

  phone.engine.drafts.saveDraft("quote", { notes: MARKER }, customer.id)
  const photos = [await phone.pickPhoto(Buffer.from("not an image"))]
  await phone.sendMessage(scheduledRequest.threadId, MARKER, {
    customerId: customer.id,
    photos,
  }).outcome
  expect(phone.dumpStorage()).toMatch(createTracePattern(customer))
}

async function expectNoTrace(phone, customer) {
  await waitUntil(() => phone.services.files.contents.size === 0)
  if (phone.user) await phone.waitForIdle()
  expect(phone.dumpStorage() + JSON.stringify(phone.state)).not.toMatch(
    createTracePattern(customer)
  )
}

async function launchFilledPhone(getUser) {
  const customer = await createMarkedCustomer(server, owner)
  const phone = await launchPhone(server, getUser(customer))
  await fillPhone(phone, customer)
  return { phone, customer }
}

test("deleting the account leaves no trace on the phone", async () => {
  const { phone, customer } = await launchFilledPhone((customer) => customer)

  await phone.engine.session.deleteAccount()

  expect(phone.services.keychain.tokens).toBeNull()
  await expectNoTrace(phone, customer)
})

test.each([
  ["the customer's other phone", (customer) => customer],
  ["a staff phone", () => owner],
])(
  "%s drops a deleted customer at its next contact",
  async (_name, getUser) => {
    const { phone, customer } = await launchFilledPhone(getUser)
    phone.setOnline(false)
    await customer.call("deleteMe")

    await phone.launchApp()
    phone.setOnline(true)

    await expectNoTrace(phone, customer)
  }
)

test("a connected staff phone drops a deleted customer at once", async () => {
  const { phone, customer } = await launchFilledPhone(() => owner)

  await customer.call("deleteMe")

  await expectNoTrace(phone, customer)
})

test("signing a phone out from another one takes effect at once", async () => {
  const customer = await createCustomer(server)
  const phone = await launchPhone(server, customer)
  const { items } = await customer.call("listSessions")
  const { id } = items.find(({ isCurrent }) => !isCurrent)

  await customer.call("revokeSession", { params: { id } })

  await waitUntil(() => phone.user === null)
  expect(phone.state.session.signOutReason).toBe("revoked")
})

test("the server learns the device's language", async () => {
  const customer = await createCustomer(server)

  const phone = await launchPhone(server, customer, { localeTags: ["it-IT"] })

  await waitUntil(() => phone.user.language === "it")
  expect(await customer.call("getMe")).toMatchObject({ language: "it" })
})
