import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import type { LucideIcon } from "lucide-react-native"
import { useWindowDimensions, View } from "react-native"

const MIN_TILE_WIDTH = 78

interface TileAction {
  icon: LucideIcon
  label: string
  onPress: () => void
}

/** Actions of equal rank, side by side. They wrap when the text is large. */
export function ActionTiles({ actions }: { actions: TileAction[] }) {
  const { fontScale } = useWindowDimensions()
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          onPress={() => onPress()}
          className="grow items-center gap-1 rounded-tile bg-fill px-0.5 py-2.5"
          style={{ flexBasis: MIN_TILE_WIDTH * fontScale }}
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
