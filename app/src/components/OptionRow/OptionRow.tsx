import { clsx } from "clsx"
import { RowLabel, type RowLabelProps } from "components/MenuRow/RowLabel"
import { SelectionMark } from "components/SelectionMark/SelectionMark"
import { Touchable } from "components/Touchable/Touchable"
import type { ReactNode } from "react"

interface OptionRowProps extends Omit<RowLabelProps, "isDestructive"> {
  isSelected: boolean
  onPress: () => void
  role?: "radio" | "checkbox"
  /** Drawn before the label, such as an avatar. */
  leading?: ReactNode
  hasDivider?: boolean
}

export function OptionRow({
  isSelected,
  onPress,
  role = "radio",
  leading,
  hasDivider = true,
  ...labelProps
}: OptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={labelProps.disabled}
      onPress={() => onPress()}
      className={clsx(
        "min-h-[52px] flex-row items-center gap-3.5 border-hairline py-2.5",
        hasDivider && "border-b"
      )}
    >
      {leading}
      <RowLabel {...labelProps} />
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  )
}
