import { Button } from "components/Button/Button"
import { CodeField } from "components/CodeField/CodeField"
import { useCodeField } from "components/CodeField/useCodeField"
import { ResendCountdown } from "components/ResendCountdown/ResendCountdown"
import { Sheet } from "components/Sheet/Sheet"
import { Text } from "components/Text/Text"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useToast } from "hooks/useToast"
import { useTranslation } from "react-i18next"
import { useConfirmEmailMutation } from "services/api/accountApi"
import type { EmailCode } from "../useEmailCode"

function EmailCodeForm({
  sheet,
  resendDeadlineMs,
  isSending,
  sendCode,
}: EmailCode) {
  const { t } = useTranslation(["profile", "common"])
  const { showToast } = useToast()
  const { email } = useCurrentUser()
  const [confirmEmail] = useConfirmEmailMutation()
  const codeField = useCodeField(async (code) => {
    await confirmEmail({ body: { code } }).unwrap()
    sheet.close()
    showToast({ title: t("email.confirmed") })
  })

  return (
    <>
      <Text tone="secondary">{t("email.instructions", { email })}</Text>
      <CodeField {...codeField.fieldProps} />
      <Button
        size="large"
        label={t("common:actions.confirm")}
        disabled={!codeField.isComplete}
        isBusy={codeField.isVerifying}
        onPress={codeField.submitCode}
      />
      <ResendCountdown deadlineMs={resendDeadlineMs}>
        <Button
          variant="text"
          label={t("email.resend")}
          isBusy={isSending}
          onPress={sendCode}
        />
      </ResendCountdown>
    </>
  )
}

export function EmailCodeSheet(emailCode: EmailCode) {
  const { t } = useTranslation("profile")
  const { sheet } = emailCode
  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t("email.confirm")}
      contentClassName="gap-4 px-4 pb-2"
    >
      <EmailCodeForm {...emailCode} />
    </Sheet>
  )
}
