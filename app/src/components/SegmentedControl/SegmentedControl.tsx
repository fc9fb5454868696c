import { clsx } from "clsx"
import type { ChoiceProps } from "components/ChipGroup/ChipGroup"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { View } from "react-native"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** Sizes each segment to its label, for a control beside a title. */
  isCompact?: boolean
  className?: string
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
  className,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx("flex-row rounded-lg bg-fill-strong", className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            className={clsx(
              "min-h-11 justify-center rounded-lg px-2 py-1",
              isCompact ? "min-w-[72px]" : "flex-1",
              isSelected ? "bg-inverse" : "bg-fill-strong",
              option.disabled && "opacity-40"
            )}
          >
            <Text
              variant="compact"
              weight="semibold"
              tone={isSelected ? "on-inverse" : "primary"}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              className="text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}
