import { IconButton } from "components/IconButton/IconButton"
import { Screen } from "components/Screen/Screen"
import { TabHeader } from "components/TabHeader/TabHeader"
import { useValueAfterFrame } from "hooks/useValueAfterFrame"
import Plus from "lucide-react-native/icons/plus"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import { InboxFilterBar } from "./components/InboxFilterBar"
import { InboxList } from "./components/InboxList"
import { useInboxFilters } from "./useInboxFilters"

export function InboxScreen() {
  const { t } = useTranslation(["office", "common"])
  const navigation = useAppNavigation()
  const filters = useInboxFilters()
  const listFilters = useValueAfterFrame(filters)

  return (
    <Screen>
      <TabHeader
        title={t("common:tabs.Inbox")}
        action={
          <IconButton
            icon={Plus}
            size={26}
            label={t("inbox.addPhonedIn")}
            onPress={() => navigation.navigate("PhonedInRequest")}
            className="-mr-2"
          />
        }
      />
      <InboxFilterBar filters={filters} />
      <InboxList filters={listFilters} />
    </Screen>
  )
}
