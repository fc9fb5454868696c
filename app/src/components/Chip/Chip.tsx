import { clsx } from "clsx"
import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import type { LucideIcon } from "lucide-react-native"
import { View, type ViewProps } from "react-native"

interface ChipProps extends Pick<ViewProps, "aria-label" | "onLayout"> {
  label: string
  onPress: () => void
  isSelected?: boolean
  /** Defaults to `checkbox` when `isSelected` is given, else to `button`. */
  role?: "button" | "checkbox" | "radio"
  icon?: LucideIcon
  disabled?: boolean
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? "button" : "checkbox",
  icon,
  disabled = false,
  ...viewProps
}: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : Boolean(isSelected)}
      disabled={disabled}
      onPress={() => onPress()}
      className="max-w-full py-[3px]"
      {...viewProps}
    >
      <View
        className={clsx(
          "min-h-[38px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-sheet border px-3.5 py-1",
          isSelected
            ? "border-accent-solid bg-accent-solid"
            : "border-border bg-surface",
          disabled && "opacity-40"
        )}
      >
        {icon && (
          <Icon
            icon={icon}
            size={16}
            tone={isSelected ? "on-accent" : "accent"}
          />
        )}
        <Text
          variant="compact"
          weight={isSelected ? "semibold" : "medium"}
          tone={isSelected ? "on-accent" : "primary"}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  )
}
