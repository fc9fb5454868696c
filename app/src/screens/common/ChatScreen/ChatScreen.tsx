import { Deferred } from "components/Deferred/Deferred"
import { QueryFallback } from "components/QueryView/QueryFallback"
import { Screen } from "components/Screen/Screen"
import type { ScreenProps } from "navigation/types"
import { useEffect } from "react"
import { ChatHeader } from "./components/ChatHeader"
import { ChatSkeleton } from "./components/ChatSkeleton"
import { Conversation } from "./components/Conversation"
import { PinnedStep } from "./components/PinnedStep"
import { useChatSubject } from "./useChatSubject"

export function ChatScreen({
  navigation,
  route: { params },
}: ScreenProps<"Chat">) {
  const { subject, request, threadQuery } = useChatSubject(params)

  // Live banners read the route to skip events of the request on screen.
  const requestId = request?.id
  useEffect(() => {
    if (requestId && !params.requestId) navigation.setParams({ requestId })
  }, [navigation, params.requestId, requestId])

  return (
    <Screen>
      <ChatHeader subject={subject} />
      <Deferred>
        {subject && request && <PinnedStep request={request} />}
        {subject ? (
          <Conversation
            key={subject.id}
            subject={subject}
            events={request?.history}
            initialText={params.initialText}
          />
        ) : (
          <QueryFallback query={threadQuery} skeleton={<ChatSkeleton />} />
        )}
      </Deferred>
    </Screen>
  )
}
