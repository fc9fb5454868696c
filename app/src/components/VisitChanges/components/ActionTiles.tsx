import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"

interface TileAction {
  icon: LucideIcon
  label: string
  onPress: () => void
}

/** Actions of equal rank, side by side. They wrap when the text is large. */
export function ActionTiles({ actions }: { actions: TileAction[] }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          onPress={() => onPress()}
          className="min-w-[28%] grow items-center gap-1 rounded-tile bg-fill px-1 py-2.5"
        >
          <Icon icon={icon} tone="accent" />
          <Text variant="detail" weight="semibold" className="text-center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}
