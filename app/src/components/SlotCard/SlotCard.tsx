import { clsx } from "clsx"
import { DateTile } from "components/DateTile/DateTile"
import { Icon } from "components/Icon/Icon"
import { SelectionMark } from "components/SelectionMark/SelectionMark"
import { StatusLine, type Status } from "components/StatusLine/StatusLine"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useFormat } from "hooks/useFormat"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { View } from "react-native"

interface SlotCardProps {
  start: string
  end: string
  /** The line below the time: "Tomorrow · with Marco". */
  detail: string
  status?: Status
  /** `button` draws a chevron instead of a selection mark. */
  role?: "radio" | "checkbox" | "button"
  isSelected?: boolean
  disabled?: boolean
  onPress: () => void
}

export function SlotCard({
  start,
  end,
  detail,
  status,
  role = "radio",
  isSelected = false,
  disabled = false,
  onPress,
}: SlotCardProps) {
  const { formatDate, formatTimeRange } = useFormat()
  const timeRange = formatTimeRange(start, end)
  const isSelectable = role !== "button"
  return (
    <Touchable
      role={role}
      aria-label={[formatDate(start, "long"), timeRange, detail, status?.text]
        .filter(Boolean)
        .join(", ")}
      aria-checked={isSelectable ? isSelected : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        "flex-row items-center gap-3.5 rounded-card border p-3.5",
        isSelected
          ? "border-accent bg-accent-tint"
          : "border-hairline bg-surface",
        disabled && "opacity-50"
      )}
    >
      <DateTile date={start} isHighlighted={isSelected} />
      <View className="flex-1 gap-px">
        <Text variant="title">{timeRange}</Text>
        <Text variant="detail" tone="secondary">
          {detail}
        </Text>
        {status && <StatusLine {...status} />}
      </View>
      {isSelectable ? (
        <SelectionMark isSelected={isSelected} />
      ) : (
        <Icon icon={ChevronRight} tone="accent" size={18} />
      )}
    </Touchable>
  )
}
