import { Screen } from "components/Screen/Screen"

export function InboxScreen() {
  return <Screen />
}
