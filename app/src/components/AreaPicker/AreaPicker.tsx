import { AREAS, type Area } from "@fusewell/contract"
import { AreaArt } from "components/AreaArt/AreaArt"
import { OptionRow } from "components/OptionRow/OptionRow"
import { Sheet } from "components/Sheet/Sheet"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useDisclosure } from "hooks/useDisclosure"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"

interface AreaPickerProps {
  value: Area
  onChange: (area: Area) => void
}

export function AreaPicker({ value, onChange }: AreaPickerProps) {
  const { t } = useTranslation(["newRequest", "common"])
  const sheet = useDisclosure()
  const areaName = t(`common:area.${value}`)

  return (
    <>
      <Touchable
        aria-label={t("changeArea", { area: areaName })}
        onPress={sheet.open}
        className="min-h-11 flex-row items-center gap-2.5"
      >
        <AreaArt area={value} className="h-9 w-11" />
        <Text variant="title" className="flex-1">
          {areaName}
        </Text>
        <Text
          variant="compact"
          weight="semibold"
          tone="accent"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {t("common:actions.change")}
        </Text>
      </Touchable>
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t("area")}>
        <View role="radiogroup" aria-label={t("area")}>
          {AREAS.map((area, index) => (
            <OptionRow
              key={area}
              label={t(`common:area.${area}`)}
              leading={<AreaArt area={area} className="h-10 w-12" />}
              isSelected={area === value}
              hasDivider={index < AREAS.length - 1}
              onPress={() => {
                sheet.close()
                onChange(area)
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  )
}
