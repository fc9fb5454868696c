import { Chip } from "components/Chip/Chip"
import { ChipRow } from "components/ChipRow/ChipRow"
import { useRef } from "react"
import {
  ScrollView,
  useWindowDimensions,
  type LayoutChangeEvent,
} from "react-native"

export interface ChoiceOption<Value> {
  value: Value
  label: string
  disabled?: boolean
}

export interface ChoiceProps<Value> {
  /** The group's accessible name. */
  label: string
  options: readonly ChoiceOption<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
}

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** One horizontally scrolling line with its own gutter, to be placed edge to edge. */
  isScrollable?: boolean
}

/** A single choice. For a multiple choice, put `Chip`s in a `ChipRow`. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
}: ChipGroupProps<Value>) {
  const scrollRef = useRef<ScrollView>(null)
  const hasCenteredRef = useRef(false)
  const { width: windowWidth } = useWindowDimensions()

  function centerInitialChip(chipValue: Value, event: LayoutChangeEvent) {
    if (chipValue !== value || hasCenteredRef.current) return
    hasCenteredRef.current = true
    const { x, width } = event.nativeEvent.layout
    scrollRef.current?.scrollTo({
      x: Math.max(0, x - (windowWidth - width) / 2),
      animated: false,
    })
  }

  const chips = options.map((option) => (
    <Chip
      key={option.value}
      role="radio"
      label={option.label}
      disabled={option.disabled}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
      onLayout={(event) => centerInitialChip(option.value, event)}
    />
  ))

  if (!isScrollable) {
    return (
      <ChipRow role="radiogroup" aria-label={label}>
        {chips}
      </ChipRow>
    )
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerClassName="gap-2 px-4"
    >
      {chips}
    </ScrollView>
  )
}
