import { clsx } from "clsx"
import { Text } from "components/Text/Text"
import { View } from "react-native"
import { getInitials } from "utils/names"

const SIZES = {
  small: { className: "h-8 w-8", textVariant: "detail" },
  regular: { className: "h-11 w-11", textVariant: "title" },
  large: { className: "h-14 w-14", textVariant: "section" },
} as const

interface AvatarProps {
  name: string
  size?: keyof typeof SIZES
}

export function Avatar({ name, size = "regular" }: AvatarProps) {
  const { className, textVariant } = SIZES[size]
  return (
    <View
      aria-hidden
      className={clsx(
        "items-center justify-center rounded-full bg-area-emergency",
        className
      )}
    >
      <Text
        variant={textVariant}
        weight="bold"
        tone="accent"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  )
}
