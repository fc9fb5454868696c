import { Screen } from "components/Screen/Screen"

export function StaffRequestScreen() {
  return <Screen />
}
