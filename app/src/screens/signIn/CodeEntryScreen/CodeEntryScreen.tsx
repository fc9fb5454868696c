import { Screen } from "components/Screen/Screen"

export function CodeEntryScreen() {
  return <Screen />
}
