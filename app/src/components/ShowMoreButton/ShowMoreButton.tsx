import { Button, type ButtonAction } from "components/Button/Button"

/** Expands a card. Its touch target overlaps the gaps around it. */
export function ShowMoreButton(action: ButtonAction) {
  return (
    <Button
      variant="text"
      size="compact"
      className="-my-2.5 self-start"
      {...action}
    />
  )
}
