import { Screen } from "components/Screen/Screen"

export function FinishVisitScreen() {
  return <Screen />
}
