import { AfterFrame } from "components/AfterFrame/AfterFrame"
import { IconButton } from "components/IconButton/IconButton"
import { Screen } from "components/Screen/Screen"
import { TabHeader } from "components/TabHeader/TabHeader"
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
      <AfterFrame value={filters}>
        {(listFilters) => <InboxList filters={listFilters} />}
      </AfterFrame>
    </Screen>
  )
}
