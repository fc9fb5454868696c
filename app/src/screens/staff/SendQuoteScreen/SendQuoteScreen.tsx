import { Screen } from "components/Screen/Screen"

export function SendQuoteScreen() {
  return <Screen />
}
