import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"

export interface RowLabelProps {
  label: string
  description?: string
  icon?: LucideIcon
  isDestructive?: boolean
  disabled?: boolean
}

export function RowLabel({
  label,
  description,
  icon,
  isDestructive,
  disabled,
}: RowLabelProps) {
  const enabledTone = isDestructive ? "accent" : "primary"
  const tone = disabled ? "secondary" : enabledTone
  return (
    <>
      {icon && <Icon icon={icon} tone={tone} size={22} />}
      <View className="flex-1 gap-0.5">
        <Text tone={tone} weight={isDestructive ? "semibold" : "medium"}>
          {label}
        </Text>
        {description ? (
          <Text variant="detail" tone="secondary">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  )
}
