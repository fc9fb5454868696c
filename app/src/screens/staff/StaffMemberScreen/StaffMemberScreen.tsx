import { Screen } from "components/Screen/Screen"

export function StaffMemberScreen() {
  return <Screen />
}
