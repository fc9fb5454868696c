import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"
import type { Tone } from "theme/tones"

interface IconNoteProps {
  icon: LucideIcon
  iconTone?: Tone
  title?: string
  text: string
}

export function IconNote({
  icon,
  iconTone = "accent",
  title,
  text,
}: IconNoteProps) {
  return (
    <View className="flex-row gap-3">
      <Icon icon={icon} tone={iconTone} />
      <View className="flex-1 gap-0.5">
        {title ? <Text weight="semibold">{title}</Text> : null}
        <Text
          variant={title ? "compact" : "body"}
          tone={title ? "secondary" : "primary"}
        >
          {text}
        </Text>
      </View>
    </View>
  )
}
