import { Screen } from "components/Screen/Screen"

export function TeamScreen() {
  return <Screen />
}
