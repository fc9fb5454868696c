import { Screen } from "components/Screen/Screen"

export function VisitScreen() {
  return <Screen />
}
