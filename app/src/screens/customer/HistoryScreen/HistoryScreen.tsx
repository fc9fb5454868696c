import { EmptyState } from "components/EmptyState/EmptyState"
import { Header } from "components/Header/Header"
import { PagedList } from "components/PagedList/PagedList"
import { renderRequestRow } from "components/RequestRow/RequestRow"
import { Screen } from "components/Screen/Screen"
import { usePrefetch } from "hooks/usePrefetch"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useListRequestsInfiniteQuery } from "services/api/requestApi"

export function HistoryScreen({ navigation }: ScreenProps<"History">) {
  const { t } = useTranslation("requests")
  const { bottom } = useSafeAreaInsets()
  const { prefetchRequest } = usePrefetch()
  const query = useListRequestsInfiniteQuery({ query: { status: "closed" } })

  return (
    <Screen>
      <Header title={t("closed.title")} subtitle={t("closed.subtitle")} />
      <PagedList
        query={query}
        contentContainerStyle={{ paddingBottom: bottom }}
        emptyState={
          <EmptyState
            picture="requests"
            title={t("closed.empty")}
            message={t("closed.emptyHint")}
            action={{ label: t("closed.backHome"), onPress: navigation.goBack }}
          />
        }
        renderItem={renderRequestRow}
        onItemVisible={({ id }) => prefetchRequest(id)}
      />
    </Screen>
  )
}
