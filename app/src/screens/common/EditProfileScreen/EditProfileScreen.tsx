import { Screen } from "components/Screen/Screen"

export function EditProfileScreen() {
  return <Screen />
}
