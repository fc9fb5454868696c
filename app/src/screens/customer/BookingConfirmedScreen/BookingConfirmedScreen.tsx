import { Screen } from "components/Screen/Screen"

export function BookingConfirmedScreen() {
  return <Screen />
}
