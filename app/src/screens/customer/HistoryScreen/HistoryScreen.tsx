import { Screen } from "components/Screen/Screen"

export function HistoryScreen() {
  return <Screen />
}
