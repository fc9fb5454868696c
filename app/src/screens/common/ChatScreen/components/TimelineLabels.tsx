import type { RequestEvent } from "@fusewell/contract"
import { Icon } from "components/Icon/Icon"
import { EVENT_ICONS } from "components/RequestHistory/eventIcons"
import { Text } from "components/Text/Text"
import { useFormat } from "hooks/useFormat"
import { useRequestWording } from "hooks/useRequestWording"
import { View } from "react-native"

export function DayLabel({ timeMs }: { timeMs: number }) {
  return (
    <Text
      role="heading"
      variant="detail"
      tone="secondary"
      className="px-4 pt-4 text-center"
    >
      {useFormat().formatInstantDay(timeMs)}
    </Text>
  )
}

export function EventLabel({ event }: { event: RequestEvent }) {
  const { describeEvent } = useRequestWording()
  const { formatInstantTime } = useFormat()
  return (
    <View className="flex-row items-center justify-center gap-1.5 px-6 pb-0.5 pt-3">
      <Icon icon={EVENT_ICONS[event.kind]} tone="secondary" size={14} />
      <Text variant="detail" tone="secondary" className="shrink">
        {`${describeEvent(event)} · ${formatInstantTime(event.createdAt)}`}
      </Text>
    </View>
  )
}
