import { Screen } from "components/Screen/Screen"

export function NewRequestScreen() {
  return <Screen />
}
