import { CountBadge } from "components/CountBadge/CountBadge"
import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import type { LucideIcon } from "lucide-react-native"
import { useWindowDimensions, View } from "react-native"

const MIN_TILE_WIDTH = 78

export interface TileAction {
  icon: LucideIcon
  label: string
  badgeCount?: number
  disabled?: boolean
  onPress: () => void
}

/** Actions of equal rank, side by side. They wrap when the text is large. */
export function ActionTiles({ actions }: { actions: TileAction[] }) {
  const { fontScale } = useWindowDimensions()
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(
        ({ icon, label, badgeCount = 0, disabled = false, onPress }) => (
          <Touchable
            key={label}
            disabled={disabled}
            onPress={() => onPress()}
            className="grow items-center gap-1 rounded-tile bg-fill px-0.5 py-2.5"
            style={{ flexBasis: MIN_TILE_WIDTH * fontScale }}
          >
            <Icon icon={icon} tone={disabled ? "control" : "accent"} />
            <Text
              variant="detail"
              weight="semibold"
              tone={disabled ? "secondary" : "primary"}
              className="text-center"
            >
              {label}
            </Text>
            <CountBadge
              count={badgeCount}
              className="absolute right-1.5 top-1.5"
            />
          </Touchable>
        )
      )}
    </View>
  )
}
