import type { Message } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { useToast } from "hooks/useToast"
import Check from "lucide-react-native/icons/check"
import { useTranslation } from "react-i18next"
import {
  useGetThreadQuery,
  useResolveThreadMutation,
} from "services/api/chatApi"

/** Lets staff end a thread's wait when the customer's `lastMessage` needs no reply. */
export function ResolveButton({ lastMessage }: { lastMessage: Message }) {
  const { t } = useTranslation("chat")
  const { showError } = useToast()
  const { threadId, sequence } = lastMessage
  const params = { id: threadId }
  const thread = useGetThreadQuery({ params }).currentData
  const [resolveThread, { isLoading }] = useResolveThreadMutation()

  // A live message arrives before its thread is refetched.
  const isThreadCurrent = thread?.lastMessage?.sequence === sequence
  if (isThreadCurrent && !thread.isAwaitingReply) return null

  return (
    <Button
      variant="outlined"
      size="compact"
      icon={Check}
      label={t("resolve")}
      isBusy={isLoading}
      onPress={() =>
        resolveThread({ params, body: { sequence } }).unwrap().catch(showError)
      }
      className="mx-4 mt-2 self-start"
    />
  )
}
