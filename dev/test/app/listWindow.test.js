import { flattenPages } from "services/api/paging"
import { requestApi } from "services/api/requestApi"
import { expect, test } from "vitest"
import { seedInbox } from "../../../e2e/support/longLists"
import { createRequest } from "../../../server/test/support/requests"
import { startSuiteServer } from "../../../server/test/support/testServer"
import { createCustomer } from "../../../server/test/support/users"
import { waitUntil } from "../support/HeadlessPhone"
import { launchPhone } from "../support/serverPhone"

const { listRequests } = requestApi.endpoints
const OPEN_REQUESTS = { query: {} }
const server = await startSuiteServer()

function createTitles(firstNumber, count) {
  return Array.from(
    { length: count },
    (_, index) => `Job ${firstNumber + index}.`
  )
}

/** Pages through a list of 430 requests to its end. */
async function openListAtEnd() {
  const customer = await createCustomer(server)
  await seedInbox(server, customer, 430)
  const phone = await launchPhone(server, customer)
  const query = await phone.openQuery(listRequests, OPEN_REQUESTS)

  function loadPage(direction) {
    const options = { direction, subscribe: false }
    return phone.dispatch(listRequests.initiate(OPEN_REQUESTS, options))
  }

  function listTitles() {
    return flattenPages(query.getData()).items.map(({ title }) => title)
  }

  while (flattenPages(query.getData()).nextCursor) await loadPage("forward")
  return { customer, phone, query, loadPage, listTitles }
}

test("a list holds its three latest pages", async () => {
  const { listTitles } = await openListAtEnd()

  expect(listTitles()).toEqual(createTitles(131, 300))
})

test("paging back misses no row when a request arrived meanwhile", async () => {
  const { customer, phone, loadPage, listTitles } = await openListAtEnd()
  phone.setOnline(false)
  const { title } = await createRequest(customer)
  phone.setOnline(true)
  await phone.waitForIdle()

  await loadPage("backward")
  await loadPage("backward")

  await waitUntil(() => listTitles().includes("Job 30."))
  expect(listTitles()).toEqual([title, ...createTitles(1, 229)])
})

test("a cold start with no network shows the first page of a list left at its end", async () => {
  const { phone, listTitles } = await openListAtEnd()

  phone.setOnline(false)
  await phone.launchApp()

  expect(listTitles()).toEqual(createTitles(1, 30))
})

test("a list left for another filter goes back to its first page", async () => {
  const { phone, query, listTitles } = await openListAtEnd()

  query.close()
  await phone.openQuery(listRequests, { query: { status: "quoted" } })

  expect(listTitles()).toEqual(createTitles(1, 30))
})
