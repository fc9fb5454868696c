import { Screen } from "components/Screen/Screen"

export function ChatScreen() {
  return <Screen />
}
