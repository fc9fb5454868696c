import type { Thread } from "@fusewell/contract"
import type { ListRenderItemInfo } from "@shopify/flash-list"
import { ChipGroup } from "components/ChipGroup/ChipGroup"
import { IconButton } from "components/IconButton/IconButton"
import { PagedList } from "components/PagedList/PagedList"
import { Screen } from "components/Screen/Screen"
import { TabHeader } from "components/TabHeader/TabHeader"
import { useCurrentUser } from "hooks/useCurrentUser"
import { usePrefetch } from "hooks/usePrefetch"
import SquarePen from "lucide-react-native/icons/square-pen"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import {
  useCountThreadsQuery,
  useListThreadsInfiniteQuery,
} from "services/api/chatApi"
import { NoThreads } from "./components/NoThreads"
import { ThreadRow } from "./components/ThreadRow"
import { useUnlistedThreads } from "./useUnlistedThreads"

function renderThread({ item }: ListRenderItemInfo<Thread>) {
  return <ThreadRow thread={item} />
}

export function ChatsScreen() {
  const { t } = useTranslation("chat")
  const navigation = useAppNavigation()
  const { prefetchRequest, prefetchThread } = usePrefetch()
  const isStaff = useCurrentUser().role === "staff"
  const [filter, setFilter] = useState<"all" | "awaiting_reply">("all")
  const query = useListThreadsInfiniteQuery({ query: { filter } })
  const awaitingCount = useCountThreadsQuery().data?.awaitingReply
  const unlistedThreads = useUnlistedThreads(query.currentData)
  const hasUnlistedRows = filter === "all" && unlistedThreads.length > 0

  function prefetchChat({ id, requestId }: Thread): void {
    prefetchThread(id)
    if (requestId) prefetchRequest(requestId)
  }

  return (
    <Screen>
      <TabHeader
        title={t("list.title")}
        action={
          !isStaff && (
            <IconButton
              icon={SquarePen}
              label={t("list.newChat")}
              onPress={() => navigation.navigate("Chat", {})}
              className="-mr-2.5"
            />
          )
        }
      />
      {isStaff && (
        <ChipGroup
          isScrollable
          label={t("list.filter")}
          value={filter}
          onChange={setFilter}
          options={[
            { value: "all", label: t("list.all") },
            {
              value: "awaiting_reply",
              label: `${t("list.awaiting")} ${awaitingCount || ""}`.trim(),
            },
          ]}
        />
      )}
      <PagedList
        key={filter}
        query={query}
        header={
          hasUnlistedRows &&
          unlistedThreads.map((thread) => (
            <ThreadRow key={thread.id} thread={thread} />
          ))
        }
        renderItem={renderThread}
        onItemVisible={prefetchChat}
        emptyState={
          hasUnlistedRows ? null : (
            <NoThreads
              isFiltered={filter !== "all"}
              onClearFilter={() => setFilter("all")}
            />
          )
        }
      />
    </Screen>
  )
}
