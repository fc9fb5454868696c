import { clsx } from "clsx"
import { CountBadge } from "components/CountBadge/CountBadge"
import { Icon } from "components/Icon/Icon"
import { Spinner } from "components/Spinner/Spinner"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"

const VARIANTS = {
  primary: {
    tone: "on-accent",
    enabledClassName: "bg-accent-solid px-4",
    disabledClassName: "bg-fill-strong px-4",
  },
  outlined: {
    tone: "primary",
    enabledClassName: "border border-border bg-surface px-4",
    disabledClassName: "border border-hairline px-4",
  },
  text: { tone: "accent", enabledClassName: "", disabledClassName: "" },
} as const

const SIZES = {
  compact: { className: "min-h-11 rounded-full", textVariant: "compact" },
  regular: { className: "min-h-11 rounded-full", textVariant: "body" },
  large: { className: "min-h-[52px] rounded-full", textVariant: "header" },
  footer: { className: "min-h-[52px] rounded-tile", textVariant: "header" },
} as const

export interface ButtonAction {
  label: string
  onPress: () => void
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS
  size?: keyof typeof SIZES
  icon?: LucideIcon
  badgeCount?: number
  disabled?: boolean
  className?: string
  "aria-label"?: string
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  badgeCount = 0,
  isBusy = false,
  disabled = false,
  className,
  "aria-label": accessibleName,
}: ButtonProps) {
  const appearance = VARIANTS[variant]
  const tone = disabled ? "secondary" : appearance.tone
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        "min-w-11 flex-row items-center justify-center gap-2 py-1.5",
        SIZES[size].className,
        disabled ? appearance.disabledClassName : appearance.enabledClassName,
        className
      )}
    >
      {isBusy && (
        <View aria-hidden>
          <Spinner tone={tone} />
        </View>
      )}
      {icon && !isBusy && (
        <Icon
          icon={icon}
          tone={variant === "outlined" && !disabled ? "accent" : tone}
          size={18}
        />
      )}
      <Text
        variant={SIZES[size].textVariant}
        weight="semibold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
      <CountBadge count={badgeCount} />
    </Touchable>
  )
}
