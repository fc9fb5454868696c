import { useFocusEffect } from "@react-navigation/native"
import { Button } from "components/Button/Button"
import { CallSupportButton } from "components/CallSupportButton/CallSupportButton"
import { ConfirmDialog } from "components/ConfirmDialog/ConfirmDialog"
import { Header } from "components/Header/Header"
import { ScrollScreen } from "components/ScrollScreen/ScrollScreen"
import { useDisclosure } from "hooks/useDisclosure"
import { useOutbox, useOutboxItems, useSentRequestId } from "hooks/useOutbox"
import { useRequestDrafts } from "hooks/useRequestDrafts"
import type { ScreenProps } from "navigation/types"
import { useCallback } from "react"
import { useTranslation } from "react-i18next"
import { createDraftFromOutboxItem } from "services/drafts/requestDraft"
import type { OutboxItemOf } from "services/outbox/outboxItem"
import { PendingBody } from "./components/PendingBody"

export function PendingRequestScreen({
  navigation,
  route,
}: ScreenProps<"PendingRequest">) {
  const { clientId } = route.params
  const { t } = useTranslation(["requests", "common"])
  const { discardItem } = useOutbox()
  const { saveDraft } = useRequestDrafts()
  const discardDialog = useDisclosure()
  const [item] = useOutboxItems(
    "request",
    (other) => other.clientId === clientId
  )
  const requestId = useSentRequestId(clientId)

  useFocusEffect(
    useCallback(() => {
      if (requestId) navigation.replace("RequestDetail", { requestId })
    }, [navigation, requestId])
  )

  function editRequest(refusedItem: OutboxItemOf<"request">) {
    const draft = createDraftFromOutboxItem(refusedItem)
    saveDraft(draft)
    discardItem(clientId)
    navigation.replace("NewRequest", {
      area: draft.area,
      draftId: draft.clientId,
    })
  }

  function discardRequest() {
    discardItem(clientId)
    navigation.goBack()
  }

  return (
    <ScrollScreen
      isGrouped
      contentClassName="pb-4"
      header={
        <Header
          title={t("pending.title")}
          subtitle={t("pending.subtitle")}
          action={<CallSupportButton />}
        />
      }
      footer={
        item?.errorCode && (
          <Button
            size="footer"
            label={t("pending.edit")}
            onPress={() => editRequest(item)}
          />
        )
      }
    >
      {item && (
        <>
          <PendingBody item={item} />
          <Button
            variant="text"
            label={t("pending.discard")}
            onPress={discardDialog.open}
          />
        </>
      )}
      <ConfirmDialog
        isOpen={discardDialog.isOpen}
        onClose={discardDialog.close}
        title={t("pending.discardTitle")}
        message={t("pending.discardMessage")}
        confirmLabel={t("common:actions.discard")}
        cancelLabel={t("pending.keep")}
        onConfirm={discardRequest}
      />
    </ScrollScreen>
  )
}
