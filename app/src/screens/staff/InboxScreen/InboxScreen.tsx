import type { RequestSummary } from "@fusewell/contract"
import { IconButton } from "components/IconButton/IconButton"
import { PagedList } from "components/PagedList/PagedList"
import { RequestRow } from "components/RequestRow/RequestRow"
import { Screen } from "components/Screen/Screen"
import { TabHeader } from "components/TabHeader/TabHeader"
import { usePrefetch } from "hooks/usePrefetch"
import Plus from "lucide-react-native/icons/plus"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import { useListRequestsInfiniteQuery } from "services/api/requestApi"
import { InboxEmptyState } from "./components/InboxEmptyState"
import { InboxFilterBar } from "./components/InboxFilterBar"
import { useInboxFilters } from "./useInboxFilters"

function renderRequest({ item }: { item: RequestSummary }) {
  return <RequestRow request={item} />
}

export function InboxScreen() {
  const { t } = useTranslation(["office", "common"])
  const navigation = useAppNavigation()
  const { prefetchRequest } = usePrefetch()
  const filters = useInboxFilters()
  const { status, area, searchQuery } = filters
  const query = useListRequestsInfiniteQuery({
    query: { status, area, q: searchQuery || undefined },
  })

  function openPhonedInRequest() {
    navigation.navigate("PhonedInRequest")
  }

  return (
    <Screen>
      <TabHeader
        title={t("common:tabs.Inbox")}
        action={
          <IconButton
            icon={Plus}
            size={26}
            label={t("inbox.addPhonedIn")}
            onPress={openPhonedInRequest}
            className="-mr-2"
          />
        }
      />
      <InboxFilterBar filters={filters} />
      <PagedList
        // Another filter starts at the top of its list.
        key={`${status}:${area}:${searchQuery}`}
        query={query}
        renderItem={renderRequest}
        onItemVisible={({ id }) => prefetchRequest(id)}
        emptyState={
          <InboxEmptyState
            filters={filters}
            onAddRequest={openPhonedInRequest}
          />
        }
      />
    </Screen>
  )
}
