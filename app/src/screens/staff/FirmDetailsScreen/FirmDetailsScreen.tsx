import { Screen } from "components/Screen/Screen"

export function FirmDetailsScreen() {
  return <Screen />
}
