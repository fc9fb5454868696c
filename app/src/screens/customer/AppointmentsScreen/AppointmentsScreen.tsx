import { Screen } from "components/Screen/Screen"

export function AppointmentsScreen() {
  return <Screen />
}
