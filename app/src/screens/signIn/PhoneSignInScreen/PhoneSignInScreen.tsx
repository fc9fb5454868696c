import { Screen } from "components/Screen/Screen"

export function PhoneSignInScreen() {
  return <Screen />
}
