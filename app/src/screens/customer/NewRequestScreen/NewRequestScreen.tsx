import { Button } from "components/Button/Button"
import { ConfirmDialog } from "components/ConfirmDialog/ConfirmDialog"
import { Deferred } from "components/Deferred/Deferred"
import { ErrorBanner } from "components/ErrorBanner/ErrorBanner"
import { FormScreen } from "components/FormScreen/FormScreen"
import { ProblemFields } from "components/RequestFields/ProblemFields"
import { SiteTypeField } from "components/RequestFields/SiteTypeField"
import { TimingFields } from "components/RequestFields/TimingFields"
import { useDisclosure } from "hooks/useDisclosure"
import { useIsOnline } from "hooks/useIsOnline"
import type { ScreenProps } from "navigation/types"
import { useRef } from "react"
import { FormProvider, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"
import { useListAddressesQuery } from "services/api/accountApi"
import { AddressSheet } from "./components/AddressSheet"
import { DraftHeader } from "./components/DraftHeader"
import { OfflineHint } from "./components/OfflineHint"
import { PhotosField } from "./components/PhotosField"
import { SafetyAdvice } from "./components/SafetyAdvice"
import { SiteFields } from "./components/SiteFields"
import { SiteSummary } from "./components/SiteSummary"
import { useRequestForm } from "./useRequestForm"
import { useSendRequest } from "./useSendRequest"
import { useSite } from "./useSite"

export function NewRequestScreen({
  navigation,
  route,
}: ScreenProps<"NewRequest">) {
  const { t } = useTranslation(["newRequest", "common"])
  const isOnline = useIsOnline()
  const addressSheet = useDisclosure()
  const discardDialog = useDisclosure()
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const siteOffsetRef = useRef(0)

  const addresses = useListAddressesQuery().data?.items
  const { form, isResumed, closeDraft, markSent } = useRequestForm(
    route.params,
    addresses
  )
  const site = useSite(form, addresses, revealSite)
  const send = useSendRequest(form, {
    onQueued: markSent,
    onMissingSite: revealSite,
  })
  const area = useWatch({ control: form.control, name: "area" })
  const isEmergency = area === "emergency_electrical"

  function revealSite() {
    Keyboard.dismiss()
    scrollRef.current?.scrollTo({ y: siteOffsetRef.current })
  }

  function changeSite() {
    revealSite()
    addressSheet.open()
  }

  function discardDraft() {
    closeDraft()
    navigation.goBack()
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        scrollRef={scrollRef}
        header={
          <DraftHeader
            isResumed={isResumed}
            isSending={send.isBusy}
            onDiscard={discardDialog.open}
          />
        }
        footer={
          <>
            <SiteSummary site={site} onPress={changeSite} />
            {!isOnline && <OfflineHint isEmergency={isEmergency} />}
            <ErrorBanner error={send.error} />
            <Button
              size="footer"
              label={t("send")}
              isBusy={send.isBusy}
              disabled={site.locationState === "locating"}
              onPress={send.runAction}
            />
          </>
        }
      >
        <View
          className="gap-4"
          style={{ pointerEvents: send.isBusy ? "none" : "auto" }}
        >
          {isEmergency && <SafetyAdvice />}
          <ProblemFields />
          <PhotosField />
          <View
            onLayout={({ nativeEvent }) => {
              siteOffsetRef.current = nativeEvent.layout.y
            }}
          >
            <SiteFields
              form={form}
              site={site}
              onChooseAddress={addressSheet.open}
            />
          </View>
          <Deferred>
            <SiteTypeField />
            <TimingFields />
          </Deferred>
        </View>
        <AddressSheet
          site={site}
          isOpen={addressSheet.isOpen}
          onClose={addressSheet.close}
        />
        <ConfirmDialog
          isOpen={discardDialog.isOpen}
          onClose={discardDialog.close}
          title={t("draft.discardTitle")}
          message={t("draft.discardMessage")}
          confirmLabel={t("common:actions.discard")}
          cancelLabel={t("common:discard.keepEditing")}
          onConfirm={discardDraft}
        />
      </FormScreen>
    </FormProvider>
  )
}
