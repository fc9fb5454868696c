import type { RequestSummary } from "@fusewell/contract"
//AUTO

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
