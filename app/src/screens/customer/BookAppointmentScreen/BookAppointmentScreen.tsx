import { Screen } from "components/Screen/Screen"

export function BookAppointmentScreen() {
  return <Screen />
}
