import { LIMITS } from "@fusewell/contract"
import { flattenPages } from "services/api/paging"
import { quoteApi } from "services/api/quoteApi"
import { requestApi } from "services/api/requestApi"
import { describe, expect, test, vi } from "vitest"
import {
  createRequest,
  sendQuote,
  setRequestStatus,
} from "../../../server/test/support/requests"
import { bookVisit } from "../../../server/test/support/scheduling"
import { startSuiteServer } from "../../../server/test/support/testServer"
import {
  createCustomer,
  createTechnician,
  signInOwner,
} from "../../../server/test/support/users"
import { createRunningClock } from "../../server/adjustableClock"
import { waitUntil } from "../support/HeadlessPhone"
import { createNetworkError, launchPhone } from "../support/serverPhone"

const { getRequest, listRequests } = requestApi.endpoints
const OPEN_REQUESTS = { query: {} }
const server = await startSuiteServer({ clock: createRunningClock() })
const owner = await signInOwner(server)

async function launchPhoneWithRequest() {
  const customer = await createCustomer(server)
  const request = await createRequest(customer)
  const args = { params: { id: request.id } }
  return { request, args, phone: await launchPhone(server, customer) }
}

describe("offline use", () => {
  test("what was seen is there after a cold start with no network", async () => {
    const { phone, request, args } = await launchPhoneWithRequest()
    await phone.visitQuery(getRequest, args)
    await phone.visitQuery(listRequests, OPEN_REQUESTS)
    const { fulfilledTimeStamp } = getRequest.select(args)(phone.state)

    phone.setOnline(false)
    await phone.launchApp()
    await phone.openQuery(getRequest, args)

    expect(getRequest.select(args)(phone.state)).toMatchObject({
      data: request,
      fulfilledTimeStamp,
    })
    expect(
      phone.getCachedData(listRequests, OPEN_REQUESTS).pages
    ).toMatchObject([{ items: [{ id: request.id }] }])
  })

  test("a catch-up keeps the entries that no screen shows", async () => {
    const { phone, request, args } = await launchPhoneWithRequest()
    await phone.visitQuery(getRequest, args)

    phone.setOnline(false)
    phone.setOnline(true)
    await phone.waitForIdle()

    expect(phone.getCachedData(getRequest, args)).toEqual(request)
  })

  test("a stored reply that no longer fits its schema is dropped", async () => {
    const { phone, args } = await launchPhoneWithRequest()
    await phone.visitQuery(getRequest, args)
    phone.engine.stop()
    const { values } = phone.services.storage
    const key = [...values.keys()].find((name) => name.includes("getRequest"))
    values.set(key, values.get(key).replace('"quotes"', '"offers"'))

    await phone.launchApp()

    expect(phone.getCachedData(getRequest, args)).toBeUndefined()
    expect(values.has(key)).toBe(false)
  })

  test("a search is not stored", async () => {
    const { phone } = await launchPhoneWithRequest()

    await phone.openQuery(listRequests, { query: { q: "Nicolò" } })

    expect(phone.dumpStorage()).not.toContain("Nicolò")
  })

  test("a fetch writes only its own entry", async () => {
    const { phone, args } = await launchPhoneWithRequest()
    await phone.visitQuery(listRequests, OPEN_REQUESTS)
    phone.dumpStorage()
    const setItem = vi.spyOn(phone.services.storage, "setItem")

    await phone.visitQuery(getRequest, args)
    phone.dumpStorage()

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      `account:cache:getRequest(${JSON.stringify(args)})`,
    ])
  })

  test("a technician's next job is fetched before any screen opens", async () => {
    const technician = await createTechnician(server, owner)
    const phone = await launchPhone(server, technician)
    const request = await createRequest(await createCustomer(server))
    const start = new Date(Date.now() + 3_600_000).toISOString()

    await bookVisit(owner, request, start, { technicianId: technician.id })

    const cachedRequest = await waitUntil(() =>
      phone.getCachedData(getRequest, { params: { id: request.id } })
    )
    expect(cachedRequest.status).toBe("scheduled")
  })
})

describe("live updates", () => {
  test("a change updates the open screen", async () => {
    const { phone, request, args } = await launchPhoneWithRequest()
    const query = await phone.openQuery(getRequest, args)

    await sendQuote(owner, request)

    await waitUntil(() => query.getData().status === "quoted")
    expect(query.getData().quotes).toHaveLength(1)
  })

  test("a change updates the offline copy of a closed screen", async () => {
    const { phone, request, args } = await launchPhoneWithRequest()
    await phone.visitQuery(getRequest, args)

    await sendQuote(owner, request, { amountCents: 12_345 })

    await waitUntil(() => phone.getCachedData(getRequest, args).quotes[0])
    expect(phone.dumpStorage()).toContain('"amountCents":12345')
  })

  test("a change during a gap shows after the reconnect", async () => {
    const { phone, request } = await launchPhoneWithRequest()
    const query = await phone.openQuery(listRequests, OPEN_REQUESTS)
    phone.setOnline(false)
    await setRequestStatus(owner, request, "cancelled")

    phone.setOnline(true)
    await phone.waitForIdle()

    expect(flattenPages(query.getData()).items).toEqual([])
  })

  test("a mutation's reply shows without a refetch", async () => {
    const { phone, request, args } = await launchPhoneWithRequest()
    const { id } = await sendQuote(owner, request)
    const query = await phone.openQuery(getRequest, args)
    phone.interceptCall = (call, send) =>
      call.startsWith("GET") ? Promise.reject(createNetworkError()) : send()
    await phone.waitForIdle()

    await phone.dispatch(
      quoteApi.endpoints.acceptQuote.initiate({ params: { id } })
    )

    expect(query.getData().quotes).toMatchObject([{ status: "accepted" }])
  })
})

describe("with 160 requests", async () => {
  const customer = await createCustomer(server)
  const requests = []
  for (let index = 0; index < 160; index++) {
    requests.push(await createRequest(customer))
  }

  async function openWholeList(phone) {
    const query = await phone.openQuery(listRequests, OPEN_REQUESTS)
    while (flattenPages(query.getData()).nextCursor) {
      const options = { direction: "forward", subscribe: false }
      await phone.dispatch(listRequests.initiate(OPEN_REQUESTS, options))
    }
    return () => flattenPages(query.getData()).items.map(({ id }) => id)
  }

  test("the cache keeps the 150 latest details", async () => {
    const phone = await launchPhone(server, customer)

    for (const { id } of requests) {
      await phone.visitQuery(getRequest, { params: { id } })
    }

    const storedText = phone.dumpStorage()
    expect(storedText.match(/cache:getRequest/g)).toHaveLength(150)
    expect(storedText).toContain(requests.at(-1).id)
  })

  test("only the first page of a long list is stored", async () => {
    const phone = await launchPhone(server, customer)
    const listIds = await openWholeList(phone)

    phone.setOnline(false)
    await phone.launchApp()

    expect(listIds()).toHaveLength(LIMITS.pageSize.default)
  })

  test("an event refreshes a long list and keeps its rows", async () => {
    const phone = await launchPhone(server, customer)
    const listIds = await openWholeList(phone)
    const loadedIds = listIds()

    const { id } = await createRequest(customer)

    await waitUntil(() => listIds().includes(id))
    expect(listIds()).toEqual([id, ...loadedIds])
  })

  test("the last row leaves a filter that it no longer matches", async () => {
    const phone = await launchPhone(server, customer)
    const listIds = await openWholeList(phone)
    const loadedIds = listIds()

    await setRequestStatus(owner, requests[0], "cancelled")

    await waitUntil(() => !listIds().includes(requests[0].id))
    expect(listIds()).toEqual(loadedIds.slice(0, -1))
  })
})
