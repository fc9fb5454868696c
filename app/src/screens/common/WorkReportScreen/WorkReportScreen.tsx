import { Screen } from "components/Screen/Screen"

export function WorkReportScreen() {
  return <Screen />
}
