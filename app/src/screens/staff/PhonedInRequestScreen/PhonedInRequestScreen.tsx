import { Screen } from "components/Screen/Screen"

export function PhonedInRequestScreen() {
  return <Screen />
}
