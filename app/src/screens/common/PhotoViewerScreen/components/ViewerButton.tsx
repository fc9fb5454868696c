import { IconButton } from "components/IconButton/IconButton"
import type { ComponentProps } from "react"

export function ViewerButton(
  props: Pick<ComponentProps<typeof IconButton>, "icon" | "label" | "onPress">
) {
  return <IconButton tone="on-scrim" className="bg-scrim/60" {...props} />
}
