import { Screen } from "components/Screen/Screen"

export function AddressesScreen() {
  return <Screen />
}
