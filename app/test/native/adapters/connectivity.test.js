import { createConnectivity } from "../../../adapters/connectivity"
import { setNetwork } from "../fakes/phone"

const HEALTH_URL = "https://fusewell.test/health"

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])("reports %j as isOnline %s", (network, expected) => {
  const listener = jest.fn()
  createConnectivity(HEALTH_URL).subscribe(listener)

  setNetwork(network)

  expect(listener).toHaveBeenNthCalledWith(2, expected)
})

test("stops reporting after unsubscribe", () => {
  const listener = jest.fn()
  const unsubscribe = createConnectivity(HEALTH_URL).subscribe(listener)

  unsubscribe()
  setNetwork({ isConnected: false, isInternetReachable: false })

  expect(listener.mock.calls).toEqual([[true]])
})
