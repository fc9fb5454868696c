import type { RequestEvent } from "@fusewell/contract"
import { EmptyState } from "components/EmptyState/EmptyState"
import { QueryFallback } from "components/QueryView/QueryFallback"
import { StaleNotice } from "components/StaleNotice/StaleNotice"
import { Text } from "components/Text/Text"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useOutboxItems } from "hooks/useOutbox"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useListMessagesQuery } from "services/api/chatApi"
import type { MessagePage } from "services/api/messagePages"
import type { ChatSubject } from "../useChatSubject"
import { useReadReceipt } from "../useReadReceipt"
import { ChatSkeleton } from "./ChatSkeleton"
import { Composer } from "./Composer"
import { Timeline } from "./Timeline"
import { TimelinePlaceholder } from "./TimelinePlaceholder"

const NO_MESSAGES: MessagePage = { items: [], nextCursor: null }
const NO_EVENTS: RequestEvent[] = []

interface ConversationProps {
  subject: ChatSubject
  events?: RequestEvent[]
  initialText?: string
}

export function Conversation({
  subject,
  events = NO_EVENTS,
  initialText,
}: ConversationProps) {
  const { t } = useTranslation("chat")
  const { bottom } = useSafeAreaInsets()
  const user = useCurrentUser()
  const query = useListMessagesQuery(subject.id)
  const latest = query.currentData ?? NO_MESSAGES
  const outboxItems = useOutboxItems(
    "message",
    ({ threadId }) => threadId === subject.id
  )
  useReadReceipt(latest.items)

  return (
    <>
      <StaleNotice query={query} className="border-b border-hairline" />
      {/* The keyboard moves the messages with the composer, so the list is never laid out anew. */}
      <View className="flex-1 overflow-hidden">
        <KeyboardStickyView offset={{ opened: bottom }} style={{ flex: 1 }}>
          {latest.items.length + outboxItems.length > 0 ? (
            <Timeline
              threadId={subject.id}
              latest={latest}
              outboxItems={outboxItems}
              events={events}
            />
          ) : (
            <TimelinePlaceholder>
              {query.currentData ? (
                <EmptyState
                  picture="chat"
                  title={t(`empty.${user.role}.title`)}
                  message={t(`empty.${user.role}.message`)}
                />
              ) : (
                <QueryFallback query={query} skeleton={<ChatSkeleton />} />
              )}
            </TimelinePlaceholder>
          )}
          <View
            className="border-t border-hairline bg-page"
            style={{ paddingBottom: bottom }}
          >
            {subject.customerPhone === null ? (
              <Text
                variant="compact"
                tone="secondary"
                className="p-4 text-center"
              >
                {t("closed")}
              </Text>
            ) : (
              <Composer subject={subject} initialText={initialText} />
            )}
          </View>
        </KeyboardStickyView>
      </View>
    </>
  )
}
