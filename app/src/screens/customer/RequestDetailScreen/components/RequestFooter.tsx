import { isOpenStatus, type RequestDetail } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { usePrefetch } from "hooks/usePrefetch"
import MessageCircle from "lucide-react-native/icons/message-circle"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

export function RequestFooter({ request }: { request: RequestDetail }) {
  const { t } = useTranslation("requests")
  const navigation = useAppNavigation()
  const { prefetchThread } = usePrefetch()
  const { id, threadId, area } = request
  const isOpen = isOpenStatus(request.status)

  useEffect(() => {
    prefetchThread(threadId)
  }, [prefetchThread, threadId])

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        variant="outlined"
        size="footer"
        icon={MessageCircle}
        label={t(isOpen ? "detail.chat" : "detail.chatShort")}
        badgeCount={request.unreadCount}
        onPress={() => navigation.navigate("Chat", { threadId, requestId: id })}
        className="max-w-full grow"
      />
      {!isOpen && (
        <Button
          size="footer"
          label={t("detail.again")}
          onPress={() =>
            navigation.navigate("NewRequest", { area, templateRequestId: id })
          }
          className="max-w-full grow-[3]"
        />
      )}
    </View>
  )
}
