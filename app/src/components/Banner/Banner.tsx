import { clsx } from "clsx"
import { Button, type ButtonAction } from "components/Button/Button"
import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { useAnnouncement } from "hooks/useAnnouncement"
import type { LucideIcon } from "lucide-react-native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Info from "lucide-react-native/icons/info"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { View } from "react-native"
import type { StatusTone } from "theme/tones"

export const NOTICE_APPEARANCES = {
  secondary: { className: "bg-fill", icon: Info },
  active: { className: "bg-active-tint", icon: Info },
  good: { className: "bg-good-tint", icon: CircleCheck },
  waiting: { className: "bg-waiting-tint", icon: TriangleAlert },
  accent: { className: "bg-accent-tint", icon: CircleAlert },
} satisfies Record<StatusTone, unknown>

interface BannerProps {
  /** `accent` (an error) and `waiting` (a warning) are announced. */
  tone?: StatusTone
  icon?: LucideIcon
  title?: string
  message: string
  action?: ButtonAction
  className?: string
  children?: ReactNode
}

export function Banner({
  tone = "secondary",
  icon = NOTICE_APPEARANCES[tone].icon,
  title,
  message,
  action,
  className,
  children,
}: BannerProps) {
  const isAlert = tone === "accent" || tone === "waiting"
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join(". ") : null)
  return (
    <View
      role={isAlert ? "alert" : undefined}
      className={clsx(
        "flex-row gap-2.5 rounded-card p-3",
        NOTICE_APPEARANCES[tone].className,
        className
      )}
    >
      <Icon icon={icon} tone={tone} size={18} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="compact" weight="bold">
            {title}
          </Text>
        ) : null}
        <Text variant="compact">{message}</Text>
        {children}
        {action && (
          <Button
            variant="text"
            size="compact"
            className="-mb-3 -mt-1.5 self-start"
            {...action}
          />
        )}
      </View>
    </View>
  )
}
