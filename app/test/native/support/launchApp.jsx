import { configure, render, waitFor } from "@testing-library/react-native"
import { navigationRef } from "navigation/navigationRef"
import { AppRegistry } from "react-native"
import {
  keychain,
  resetKeychainOnFirstLaunch,
} from "../../../adapters/keychain"
import { SERVER_URL } from "./network"
import { server } from "./server"

// React Native loads its modules on first use, which is slow with a cold Babel cache.
configure({ asyncUtilTimeout: 120_000 })

const registerComponent = jest.spyOn(AppRegistry, "registerComponent")
require("../../../index")
const [, provideRoot] = registerComponent.mock.lastCall

/** Mounts the release entry with the initial props that the native project passes. */
export function launchApp({ serverUrl = SERVER_URL } = {}) {
  // Replies and socket frames update the app at any time, not only inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  const Root = provideRoot()
  return render(<Root serverUrl={serverUrl} />)
}

/** Launches signed in as `user`, or signed out when it is null. */
export async function launchAppAs(user) {
  if (user) {
    await resetKeychainOnFirstLaunch()
    await keychain.writeTokens(await server.createTokens(user))
  }
  launchApp()
  await waitFor(() => expect(navigationRef.isReady()).toBe(true))
}
