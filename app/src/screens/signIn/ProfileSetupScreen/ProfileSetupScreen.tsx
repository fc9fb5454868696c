import { Screen } from "components/Screen/Screen"

export function ProfileSetupScreen() {
  return <Screen />
}
