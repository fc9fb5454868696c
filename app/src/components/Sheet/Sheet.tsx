import { Deferred } from "components/Deferred/Deferred"
import { Overlay } from "components/Overlay/Overlay"
import { SheetPanel, type SheetProps } from "./components/SheetPanel"

/** A bottom sheet as tall as its content. Its children are mounted only while it shows. */
export function Sheet(props: SheetProps) {
  return (
    <Overlay
      isOpen={props.isOpen}
      onClose={props.onClose}
      label={props.title}
      renderContent={(isOpen) => (
        <Deferred>
          <SheetPanel {...props} isOpen={isOpen} />
        </Deferred>
      )}
    />
  )
}
