import { View, type ViewProps } from "react-native"

/** Wraps chips onto as many lines as they need. */
export function ChipRow(viewProps: Omit<ViewProps, "className">) {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-0.5" {...viewProps} />
  )
}
