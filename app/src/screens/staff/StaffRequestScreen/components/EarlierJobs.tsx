import type { RequestSummary } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { Card } from "components/Card/Card"
import { RequestRow } from "components/RequestRow/RequestRow"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { useDisclosure } from "hooks/useDisclosure"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

const COLLAPSED_ROW_COUNT = 3

export function EarlierJobs({ requests }: { requests: RequestSummary[] }) {
  const { t } = useTranslation("office")
  const allRows = useDisclosure()
  const visibleRequests = allRows.isOpen
    ? requests
    : requests.slice(0, COLLAPSED_ROW_COUNT)
  if (requests.length === 0) return null

  return (
    <Card hasRows className="overflow-hidden pt-3.5">
      <SectionLabel label={t("request.earlierJobs")} className="pb-1" />
      <View className="-mx-4 -mb-px">
        {visibleRequests.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </View>
      {visibleRequests.length < requests.length && (
        <Button
          variant="text"
          size="compact"
          label={t("request.showMoreJobs")}
          onPress={allRows.open}
          className="self-start"
        />
      )}
    </Card>
  )
}
