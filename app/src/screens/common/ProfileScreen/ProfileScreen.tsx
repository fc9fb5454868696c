import { Screen } from "components/Screen/Screen"

export function ProfileScreen() {
  return <Screen />
}
