import { Screen } from "components/Screen/Screen"

export function PrivacyScreen() {
  return <Screen />
}
