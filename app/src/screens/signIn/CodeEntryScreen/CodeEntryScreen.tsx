import { formatPhone } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { CodeField } from "components/CodeField/CodeField"
import { ErrorBanner } from "components/ErrorBanner/ErrorBanner"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Header } from "components/Header/Header"
import { OfflineNotice } from "components/OfflineNotice/OfflineNotice"
import { Picture } from "components/Picture/Picture"
import { ResendCountdown } from "components/ResendCountdown/ResendCountdown"
import { Text } from "components/Text/Text"
import { useIsOnline } from "hooks/useIsOnline"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { EmergencyCallButton } from "../components/EmergencyCallButton"
import { LockBanner } from "../SignInLock/LockBanner"
import { useCodeEntry } from "./useCodeEntry"

const NO_BREAK_SPACE = "\u00a0"

export function CodeEntryScreen({ route }: ScreenProps<"CodeEntry">) {
  const { t } = useTranslation(["signIn", "common"])
  const isOnline = useIsOnline()
  const { channel, codeField, lock, resend, resendDeadlineMs } = useCodeEntry(
    route.params
  )
  const phone = formatPhone(route.params.phone).replaceAll(" ", NO_BREAK_SPACE)
  const canResend = isOnline && !resend.isBusy

  return (
    <FormScreen
      header={<Header title={t("code.header")} />}
      contentClassName="gap-5 px-6 pb-3 pt-6"
    >
      <Picture name="code" height={88} />
      <View className="gap-2">
        <Text role="heading" variant="hero" className="text-center">
          {t("code.title")}
        </Text>
        <Text aria-live="polite" tone="secondary" className="text-center">
          {t(`code.${channel ?? "existing"}`, { phone })}
        </Text>
      </View>
      {lock.isLocked ? (
        <LockBanner remainingSeconds={lock.remainingSeconds} />
      ) : (
        <>
          <CodeField {...codeField.fieldProps} />
          {isOnline && <ErrorBanner error={resend.error} />}
          <OfflineNotice message={t("offline")} />
          <View>
            <Button
              size="large"
              label={t("common:actions.continue")}
              disabled={!isOnline || !codeField.isComplete}
              isBusy={codeField.isVerifying}
              onPress={codeField.submitCode}
              className="mb-2"
            />
            <ResendCountdown deadlineMs={resendDeadlineMs}>
              <Button
                variant="text"
                label={t("code.resend")}
                disabled={!canResend}
                onPress={() => resend.runAction("sms")}
              />
              <Button
                variant="text"
                label={t("code.sendByEmail")}
                disabled={!canResend}
                onPress={() => resend.runAction("email")}
              />
            </ResendCountdown>
          </View>
        </>
      )}
      <EmergencyCallButton />
    </FormScreen>
  )
}
