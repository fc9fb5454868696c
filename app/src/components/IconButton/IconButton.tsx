import { clsx } from "clsx"
import { Icon } from "components/Icon/Icon"
import { Touchable } from "components/Touchable/Touchable"
import type { LucideIcon } from "lucide-react-native"
import type { Tone } from "theme/tones"

interface IconButtonProps {
  icon: LucideIcon
  /** The accessible name. */
  label: string
  onPress: () => void
  tone?: Tone
  size?: number
  disabled?: boolean
  className?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = "accent",
  size = 22,
  disabled = false,
  className,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        "h-11 w-11 items-center justify-center rounded-full",
        className
      )}
    >
      <Icon icon={icon} tone={disabled ? "border" : tone} size={size} />
    </Touchable>
  )
}
