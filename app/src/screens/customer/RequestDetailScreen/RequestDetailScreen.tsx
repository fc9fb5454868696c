import { Screen } from "components/Screen/Screen"

export function RequestDetailScreen() {
  return <Screen />
}
