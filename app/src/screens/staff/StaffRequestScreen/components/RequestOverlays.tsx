import type { RouteInput } from "@fusewell/contract"
import { ConfirmDialog } from "components/ConfirmDialog/ConfirmDialog"
import { OfferSlotsSheet } from "components/OfferSlotsSheet/OfferSlotsSheet"
import { ReasonSheet } from "components/ReasonSheet/ReasonSheet"
import { useClientId } from "hooks/useClientId"
import { useTranslation } from "react-i18next"
import { VisitTimeSheet } from "components/VisitTimeSheet/VisitTimeSheet"
import { useSetRequestStatusMutation } from "services/api/requestApi"
import { useBookDirectlyMutation } from "services/api/schedulingApi"
import type { RequestActionProps } from "../useRequestDialogs"
import { CorrectPhoneSheet } from "./CorrectPhoneSheet"
import { EraseCustomerSheet } from "./EraseCustomerSheet"

export function RequestOverlays({
  request,
  dialogs: { getDialogProps },
}: RequestActionProps) {
  const { t } = useTranslation(["office", "agenda"])
  const withClientId = useClientId()
  const [setRequestStatus] = useSetRequestStatusMutation()
  const [bookDirectly] = useBookDirectlyMutation()

  function changeStatus(fields: RouteInput<"setRequestStatus">["body"]) {
    return withClientId(fields, (body) =>
      setRequestStatus({ params: { id: request.id }, body }).unwrap()
    )
  }

  function getStatusDialogProps(
    name: "start" | "complete" | "notCarriedOut" | "cancel"
  ) {
    return {
      ...getDialogProps(name),
      title: t(`${name}.title`),
      message: t(`${name}.message`),
      confirmLabel: t(`${name}.confirm`),
    }
  }

  return (
    <>
      <OfferSlotsSheet request={request} {...getDialogProps("offerSlots")} />
      <VisitTimeSheet
        {...getDialogProps("bookVisit")}
        purpose="book"
        subtitle={t("agenda:book.subtitle")}
        request={request}
        onConfirm={(slot) =>
          withClientId(slot, (body) =>
            bookDirectly({ params: { id: request.id }, body }).unwrap()
          )
        }
      />
      <ConfirmDialog
        {...getStatusDialogProps("start")}
        onConfirm={() => changeStatus({ status: "in_progress" })}
      />
      <ConfirmDialog
        {...getStatusDialogProps("complete")}
        onConfirm={() => changeStatus({ status: "completed" })}
      />
      <ReasonSheet
        {...getStatusDialogProps("notCarriedOut")}
        quickReasons={[
          t("reasons.withdrawn"),
          t("reasons.beyondRepair"),
          t("reasons.unreachable"),
        ]}
        onConfirm={(reason) =>
          changeStatus({ status: "completed", isNotCarriedOut: true, reason })
        }
      />
      <ReasonSheet
        {...getStatusDialogProps("cancel")}
        quickReasons={[
          t("reasons.withdrawn"),
          t("reasons.duplicate"),
          t("reasons.outOfArea"),
          t("reasons.unreachable"),
        ]}
        onConfirm={(reason) => changeStatus({ status: "cancelled", reason })}
      />
      <CorrectPhoneSheet
        request={request}
        {...getDialogProps("correctPhone")}
      />
      <EraseCustomerSheet
        customer={request.customer}
        {...getDialogProps("erase")}
      />
    </>
  )
}
