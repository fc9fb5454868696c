import { Screen } from "components/Screen/Screen"

export function DeleteAccountScreen() {
  return <Screen />
}
