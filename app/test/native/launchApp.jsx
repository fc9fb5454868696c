import { render } from "@testing-library/react-native"
import { AppRegistry } from "react-native"

const registerComponent = jest.spyOn(AppRegistry, "registerComponent")
require("../../index")
const [, provideRoot] = registerComponent.mock.lastCall

/** Mounts the release entry with the initial props that the native project passes. */
export function launchApp({ serverUrl = "https://fusewell.test" } = {}) {
  const Root = provideRoot()
  return render(<Root serverUrl={serverUrl} />)
}
