import { locationProvider } from "../../../adapters/locationProvider"
import { phone } from "../fakes/phone"

test("reads the position", async () => {
  phone.position = { latitude: 41.9, longitude: 12.5 }

  expect(await locationProvider.getCurrentLocation()).toEqual({
    kind: "located",
    coordinates: { lat: 41.9, lng: 12.5 },
  })
})

test("reports a refused permission prompt as denied", async () => {
  phone.promptAnswer = "blocked"

  expect(await locationProvider.getCurrentLocation()).toEqual({
    kind: "denied",
  })
})

test("times out when the phone gets no position", async () => {
  phone.position = null

  expect(await locationProvider.getCurrentLocation()).toEqual({
    kind: "unavailable",
  })
})

test.each([
  [1, "denied"],
  [2, "unavailable"],
  [4, "unavailable"],
  [5, "unavailable"],
])("reports error code %i as %s", async (code, kind) => {
  phone.locationErrorCode = code

  expect(await locationProvider.getCurrentLocation()).toEqual({ kind })
})
