import { configure, render } from "@testing-library/react-native"
import { AppRegistry } from "react-native"

// React Native loads its modules on first use, which is slow with a cold Babel cache.
configure({ asyncUtilTimeout: 120_000 })

const registerComponent = jest.spyOn(AppRegistry, "registerComponent")
require("../../index")
const [, provideRoot] = registerComponent.mock.lastCall

/** Mounts the release entry with the initial props that the native project passes. */
export function launchApp({ serverUrl = "https://fusewell.test" } = {}) {
  const Root = provideRoot()
  return render(<Root serverUrl={serverUrl} />)
}
