import { EmptyState } from "components/EmptyState/EmptyState"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"

interface NoThreadsProps {
  isFiltered: boolean
  onClearFilter: () => void
}

export function NoThreads({ isFiltered, onClearFilter }: NoThreadsProps) {
  const { t } = useTranslation("chat")
  const navigation = useAppNavigation()
  const { role } = useCurrentUser()
  const variant = isFiltered ? "awaiting" : role
  const actions = {
    awaiting: onClearFilter,
    customer: () => navigation.navigate("Chat", {}),
    staff: () => navigation.navigate("Tabs", { screen: "Inbox" }),
  }
  return (
    <EmptyState
      picture={isFiltered ? "success" : "chat"}
      title={t(`list.${variant}Empty.title`)}
      message={t(`list.${variant}Empty.message`)}
      action={{
        label: t(`list.${variant}Empty.action`),
        onPress: actions[variant],
      }}
    />
  )
}
