import { clsx } from "clsx"
import { RowLabel, type RowLabelProps } from "components/MenuRow/RowLabel"
import { Touchable } from "components/Touchable/Touchable"
import { View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"
import { FADE } from "theme/motion"

const THUMB_TRAVEL = 18

interface SwitchRowProps extends Omit<RowLabelProps, "isDestructive"> {
  value: boolean
  onChange: (value: boolean) => void
  hasDivider?: boolean
}

export function SwitchRow({
  value,
  onChange,
  hasDivider = false,
  ...labelProps
}: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, FADE) }],
  }))
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={labelProps.disabled}
      onPress={() => onChange(!value)}
      className={clsx(
        "min-h-[52px] flex-row items-center gap-3.5 border-hairline py-2.5",
        hasDivider && "border-b"
      )}
    >
      <RowLabel {...labelProps} />
      <View
        className={clsx(
          "w-11 items-start rounded-full p-0.5",
          value ? "bg-accent-solid" : "bg-control",
          labelProps.disabled && "opacity-40"
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[22px] w-[22px] rounded-full bg-on-accent" />
        </Animated.View>
      </View>
    </Touchable>
  )
}
