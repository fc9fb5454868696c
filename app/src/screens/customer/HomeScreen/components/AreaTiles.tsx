import { AREAS } from "@fusewell/contract"
import { clsx } from "clsx"
import { AreaArt } from "components/AreaArt/AreaArt"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { SHADOWS } from "theme/shadows"

/** The width, at a font scale of 1, that keeps a label's longest word on one line. */
const MIN_COLUMN_WIDTH = 104
const MIN_WIDE_COLUMN_WIDTH = 130

const ART_CLASSES_BY_COLUMN_COUNT: Record<number, string> = {
  1: "h-16 w-20",
  2: "h-[92px]",
  3: "h-[76px]",
}

function arrangeRows(unscaledWidth: number) {
  if (unscaledWidth >= 3 * MIN_COLUMN_WIDTH) {
    return [AREAS.slice(0, 2), AREAS.slice(2)]
  }
  if (unscaledWidth >= 2 * MIN_WIDE_COLUMN_WIDTH) {
    return [AREAS.slice(0, 2), AREAS.slice(2, 4), AREAS.slice(4)]
  }
  return AREAS.map((area) => [area])
}

export function AreaTiles() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { width, fontScale } = useWindowDimensions()

  return arrangeRows(width / fontScale).map((areas) => (
    <View key={areas[0]} className="flex-row gap-2.5">
      {areas.map((area) => (
        <Touchable
          key={area}
          onPress={() => navigation.navigate("NewRequest", { area })}
          className={clsx(
            "flex-1",
            areas.length > 1 ? "gap-1.5" : "flex-row items-center gap-3"
          )}
        >
          <View className="rounded-tile" style={SHADOWS.tile}>
            <AreaArt
              area={area}
              className={ART_CLASSES_BY_COLUMN_COUNT[areas.length]}
            />
          </View>
          <Text variant="compact" weight="semibold" className="shrink">
            {t(`area.${area}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  ))
}
