import { Screen } from "components/Screen/Screen"

export function PhotoViewerScreen() {
  return <Screen />
}
