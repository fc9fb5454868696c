import { Screen } from "components/Screen/Screen"

export function AgendaScreen() {
  return <Screen />
}
