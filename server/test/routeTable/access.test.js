import { routes } from "@fusewell/contract"
import { describe, expect, test } from "vitest"
import { startSuiteServer } from "../support/testServer"
import { createCustomer, signInOwner } from "../support/users"
import { createScenario, EXAMPLE_FACTORIES } from "./examples"

const server = await startSuiteServer()
const owner = await signInOwner(server)

const OK = "2xx"
const CALLER_FACTORIES = {
  nobody: () => server.anonymous,
  "another customer": () => createCustomer(server),
  "the record's customer": (scenario) => scenario.customer,
  staff: (scenario) => scenario.technician,
  "the owner": () => owner,
}

/**
 * Expected statuses in the order of `CALLER_FACTORIES`. They are written out, not
 * derived from the route table, so that a wrong `access` value fails too.
 */
const ACCESS_RULES = [
  {
    statuses: [OK, OK, OK, OK, OK],
    routeNames: [
      "requestCode",
      "verifyCode",
      "refreshSession",
      "signOut",
      "getHealth",
      "getFirm",
    ],
  },
  {
    statuses: [401, OK, OK, OK, OK],
    routeNames: [
      "getMe",
      "updateMe",
      "listSessions",
      "exportMyData",
      "listAddresses",
      "createAddress",
      "uploadPhoto",
      "listRequests",
      "listAppointments",
      "listThreads",
      "countThreads",
    ],
  },
  {
    statuses: [401, 404, OK, OK, OK],
    routeNames: [
      "getPhoto",
      "getRequest",
      "setRequestStatus",
      "getQuotePdf",
      "listSlots",
      "getAppointment",
      "cancelAppointment",
      "getWorkReportPdf",
      "getThread",
      "listMessages",
    ],
  },
  {
    statuses: [401, 404, OK, 403, 403],
    routeNames: [
      "createRequest",
      "acceptQuote",
      "declineQuote",
      "declineSlots",
      "bookSlot",
      "requestAnotherTime",
    ],
  },
  {
    statuses: [401, 404, OK, 404, 404],
    routeNames: ["revokeSession", "updateAddress", "deleteAddress"],
  },
  {
    statuses: [401, 403, 403, OK, OK],
    routeNames: [
      "listErasures",
      "listStaff",
      "countRequests",
      "getOfficeDetail",
      "addPrivateNote",
      "markRequestSeen",
      "setRequestUrgency",
      "lookUpCustomer",
      "createPhonedInRequest",
      "correctCustomerPhone",
      "sendQuote",
      "acceptQuoteByPhone",
      "suggestQuoteLines",
      "resolveThread",
      "offerSlots",
      "suggestSlots",
      "bookDirectly",
      "rescheduleAppointment",
      "updateVisit",
      "getAgenda",
    ],
  },
  {
    statuses: [401, 403, 403, 403, OK],
    routeNames: [
      "eraseCustomer",
      "updateFirm",
      "addStaffMember",
      "updateStaffMember",
      "removeStaffMember",
      "addTimeOff",
      "removeTimeOff",
    ],
  },
  { statuses: [401, OK, OK, 403, 403], routeNames: ["getSupportThread"] },
  // Only the scenario's customer has an address to confirm.
  {
    statuses: [401, 409, OK, 409, 409],
    routeNames: ["sendEmailCode", "confirmEmail"],
  },
  // The last owner cannot leave.
  { statuses: [401, OK, OK, OK, 409], routeNames: ["deleteMe"] },
]

test("every route has exactly one access rule", () => {
  const coveredNames = ACCESS_RULES.flatMap((rule) => rule.routeNames)
  expect(coveredNames.toSorted()).toEqual(Object.keys(routes).toSorted())
})

const routeCases = ACCESS_RULES.flatMap(({ statuses, routeNames }) =>
  routeNames.map((name) => [name, statuses])
)

describe.each(routeCases)("%s", (routeName, statuses) => {
  const callerCases = Object.keys(CALLER_FACTORIES).map((callerName, index) => [
    callerName,
    statuses[index],
  ])

  async function sendExample(callerName) {
    const scenario = await createScenario(server, owner)
    const caller = await CALLER_FACTORIES[callerName](scenario)
    return caller.send(routeName, await EXAMPLE_FACTORIES[routeName](scenario))
  }

  test.each(callerCases)(
    "answers %s with %s",
    async (callerName, expectedStatus) => {
      const { status } = await sendExample(callerName)
      expect(status < 300 ? OK : status).toBe(expectedStatus)
    }
  )

  const responseSchema = routes[routeName].response
  if (responseSchema) {
    test("replies with the contract's fields and no others", async () => {
      const [callerName] = callerCases.findLast(([, status]) => status === OK)
      const { body } = await sendExample(callerName)
      expect(body).toEqual(responseSchema.parse(body))
    })
  }
})
