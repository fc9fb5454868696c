import { clsx } from "clsx"
import { Icon } from "components/Icon/Icon"
import { Spinner } from "components/Spinner/Spinner"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"
import { RowLabel, type RowLabelProps } from "./RowLabel"

export interface MenuRowProps extends RowLabelProps {
  onPress: () => void
  /** The current setting, shown before the chevron. */
  value?: string
  isBusy?: boolean
  hasChevron?: boolean
  hasDivider?: boolean
}

export function MenuRow({
  onPress,
  value,
  isBusy = false,
  isDestructive = false,
  hasChevron = !isDestructive,
  hasDivider = true,
  ...labelProps
}: MenuRowProps) {
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={labelProps.disabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        "min-h-[52px] flex-row items-center gap-3.5 border-hairline py-2.5",
        hasDivider && "border-b"
      )}
    >
      <RowLabel isDestructive={isDestructive} {...labelProps} />
      {value ? (
        <Text
          variant="detail"
          tone="secondary"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          className="max-w-[40%] text-right"
        >
          {value}
        </Text>
      ) : null}
      {isBusy && <Spinner />}
      {hasChevron && !isBusy && (
        <Icon
          icon={ChevronRight}
          tone={labelProps.disabled ? "border" : "accent"}
          size={18}
        />
      )}
    </Touchable>
  )
}
