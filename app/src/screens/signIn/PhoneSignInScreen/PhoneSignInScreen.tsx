import type { Area } from "@fusewell/contract"
import { AreaArt } from "components/AreaArt/AreaArt"
import { Banner } from "components/Banner/Banner"
import { Button } from "components/Button/Button"
import { ErrorBanner } from "components/ErrorBanner/ErrorBanner"
import { FormPhoneField } from "components/FormPhoneField/FormPhoneField"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Icon } from "components/Icon/Icon"
import { Logo } from "components/Logo/Logo"
import { OfflineNotice } from "components/OfflineNotice/OfflineNotice"
import { Text } from "components/Text/Text"
import { useIsOnline } from "hooks/useIsOnline"
import { useSignOutReason } from "hooks/useSignOutReason"
import Lock from "lucide-react-native/icons/lock"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { EmergencyCallButton } from "../components/EmergencyCallButton"
import { LockBanner } from "../SignInLock/LockBanner"
import { usePhoneSignIn } from "./usePhoneSignIn"

const PICTURED_AREAS: Area[] = [
  "boiler_plumbing",
  "emergency_electrical",
  "photovoltaic",
]

/** Keeps the button below the field clear of the keyboard. */
const CARET_MARGIN = 110

export function PhoneSignInScreen() {
  const { t } = useTranslation("signIn")
  const isOnline = useIsOnline()
  const signOutReason = useSignOutReason()
  const { lock, sendCode, ...signIn } = usePhoneSignIn()
  const canSend = isOnline && !lock.isLocked

  return (
    <FormScreen
      contentClassName="gap-5 px-6 pb-3 pt-4"
      caretMargin={CARET_MARGIN}
    >
      <Logo size="large" />
      {signOutReason && (
        <Banner
          tone={signOutReason === "deleted" ? "good" : "waiting"}
          message={t(`signedOut.${signOutReason}`)}
        />
      )}
      <View className="flex-row gap-2.5">
        {PICTURED_AREAS.map((area) => (
          <AreaArt key={area} area={area} className="aspect-square flex-1" />
        ))}
      </View>
      <View className="gap-3">
        <Text role="heading" variant="hero" className="max-w-[290px]">
          {t("phone.title")}
        </Text>
        <Text tone="secondary">{t("phone.instructions")}</Text>
      </View>
      <FormPhoneField
        isProminent
        control={signIn.control}
        name="phone"
        label={t("phone.label")}
        autoComplete="tel"
        onSubmitEditing={() => canSend && sendCode("sms")}
      />
      <View className="gap-4">
        {lock.isLocked && (
          <LockBanner remainingSeconds={lock.remainingSeconds} />
        )}
        {isOnline && <ErrorBanner error={signIn.error} />}
        <OfflineNotice message={t("offline")} />
        <Button
          size="large"
          label={t("phone.sendCode")}
          disabled={!canSend}
          isBusy={signIn.isSending}
          onPress={() => sendCode("sms")}
        />
        {signIn.hasDeliveryFailed && (
          <Button
            variant="outlined"
            label={t("code.sendByEmail")}
            disabled={!canSend}
            onPress={() => sendCode("email")}
          />
        )}
        <View className="flex-row items-center gap-2.5">
          <Icon icon={Lock} tone="secondary" size={16} />
          <Text variant="detail" tone="secondary" className="flex-1">
            {t("phone.privacy")}
          </Text>
        </View>
        {signIn.isPhoneValid && (
          <Button
            variant="text"
            size="compact"
            label={t("phone.haveCode")}
            disabled={!isOnline}
            onPress={signIn.enterExistingCode}
          />
        )}
      </View>
      <EmergencyCallButton />
    </FormScreen>
  )
}
