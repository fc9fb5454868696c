import { Screen } from "components/Screen/Screen"

export function ChatsScreen() {
  return <Screen />
}
