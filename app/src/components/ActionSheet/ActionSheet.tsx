import { MenuRow } from "components/MenuRow/MenuRow"
import type { RowLabelProps } from "components/MenuRow/RowLabel"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { Sheet } from "components/Sheet/Sheet"
import type { ReactNode } from "react"

export interface SheetAction extends RowLabelProps {
  onPress: () => void
}

interface ActionSheetProps extends OverlayControlProps {
  title: string
  subtitle?: string
  /** Choosing one calls `onClose`, then its `onPress`. */
  actions: SheetAction[]
  /** Drawn below the actions. */
  children?: ReactNode
}

export function ActionSheet({
  actions,
  children,
  ...sheetProps
}: ActionSheetProps) {
  return (
    <Sheet contentClassName="px-4 pb-3" {...sheetProps}>
      {actions.map((action, index) => (
        <MenuRow
          key={action.label}
          {...action}
          hasChevron={false}
          hasDivider={index < actions.length - 1}
          onPress={() => {
            sheetProps.onClose()
            action.onPress()
          }}
        />
      ))}
      {children}
    </Sheet>
  )
}
