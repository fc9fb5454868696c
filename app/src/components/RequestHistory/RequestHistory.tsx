import type { RequestEvent } from "@fusewell/contract"
import { clsx } from "clsx"
import { Card } from "components/Card/Card"
import { Icon } from "components/Icon/Icon"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { ShowMoreButton } from "components/ShowMoreButton/ShowMoreButton"
import { Text } from "components/Text/Text"
import { useDisclosure } from "hooks/useDisclosure"
import { useFormat } from "hooks/useFormat"
import { useRequestWording } from "hooks/useRequestWording"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { EVENT_ICONS } from "./eventIcons"

const COLLAPSED_EVENT_COUNT = 4

function EventRow({ event, isLast }: { event: RequestEvent; isLast: boolean }) {
  const { formatInstant } = useFormat()
  const { describeEvent, describeActor } = useRequestWording()
  return (
    <View accessible role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View className="h-7 w-7 items-center justify-center rounded-full bg-fill">
          <Icon icon={EVENT_ICONS[event.kind]} tone="secondary" size={14} />
        </View>
        {!isLast && <View className="w-px flex-1 bg-hairline" />}
      </View>
      <View className={clsx("flex-1", !isLast && "pb-3.5")}>
        <Text variant="compact" weight="semibold">
          {describeEvent(event)}
        </Text>
        <Text variant="detail" tone="secondary">
          {`${describeActor(event)} · ${formatInstant(event.createdAt)}`}
        </Text>
        {event.reason ? (
          <Text variant="compact" className="pt-1">
            {`“${event.reason}”`}
          </Text>
        ) : null}
      </View>
    </View>
  )
}

/** Lists `history`, which is given oldest first, starting from the latest event. */
export function RequestHistory({ history }: { history: RequestEvent[] }) {
  const { t } = useTranslation("requests")
  const allEvents = useDisclosure()
  const events = history
    .slice(allEvents.isOpen ? 0 : -COLLAPSED_EVENT_COUNT)
    .reverse()
  if (events.length === 0) return null

  return (
    <Card className="gap-3">
      <SectionLabel label={t("history.title")} />
      <View role="list" aria-label={t("history.title")}>
        {events.map((event, index) => (
          <EventRow
            key={event.id}
            event={event}
            isLast={index === events.length - 1}
          />
        ))}
      </View>
      {events.length < history.length && (
        <ShowMoreButton
          label={t("history.showAll", { total: history.length })}
          onPress={allEvents.open}
        />
      )}
    </Card>
  )
}
