import { Screen } from "components/Screen/Screen"

export function EditAddressScreen() {
  return <Screen />
}
