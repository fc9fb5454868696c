import { isOpenStatus, type RequestSummary } from "@fusewell/contract"
import { AreaArt } from "components/AreaArt/AreaArt"
import { ListRow } from "components/ListRow/ListRow"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useFormat } from "hooks/useFormat"
import { useNow } from "hooks/useNow"
import { useRequestWording } from "hooks/useRequestWording"
import { useAppNavigation } from "navigation/useAppNavigation"
import { memo } from "react"
import { useTranslation } from "react-i18next"

/** A request as the signed-in role lists it. Pressing it opens the request. */
export const RequestRow = memo(function RequestRow({
  request,
}: {
  request: RequestSummary
}) {
  const { t } = useTranslation(["requests", "common"])
  const navigation = useAppNavigation()
  const { formatAge, formatInstantDay } = useFormat()
  const { describeStatus, getRequestTitle, localizeName } = useRequestWording()
  const nowMs = useNow()
  const isStaff = useCurrentUser().role === "staff"
  const isOpen = isOpenStatus(request.status)

  const detailParts = isStaff
    ? [
        localizeName(request.customerName),
        request.siteType === "industrial" && t("common:siteType.industrial"),
        request.city,
      ]
    : [
        `#${request.number}`,
        !isOpen && formatInstantDay(request.createdAt, { style: "short" }),
        request.addressLabel ?? t("sharedLocation"),
      ]

  function openRequest() {
    // `push` stacks one request on another; the focus check drops a double tap.
    if (navigation.isFocused()) {
      navigation.push("RequestDetail", { requestId: request.id })
    }
  }

  return (
    <ListRow
      leading={<AreaArt area={request.area} />}
      title={getRequestTitle(request)}
      detail={detailParts.filter(Boolean).join(" · ")}
      status={describeStatus(request)}
      age={isStaff ? formatAge(request.createdAt, nowMs) : undefined}
      unreadCount={request.unreadCount}
      isHighlighted={isOpen && request.area === "emergency_electrical"}
      onPress={openRequest}
    />
  )
})

export function renderRequestRow({ item }: { item: RequestSummary }) {
  return <RequestRow request={item} />
}
