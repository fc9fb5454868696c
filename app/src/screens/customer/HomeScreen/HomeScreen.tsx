import { Screen } from "components/Screen/Screen"

export function HomeScreen() {
  return <Screen />
}
