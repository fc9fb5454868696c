import { Text } from "components/Text/Text"
import { useCountdown } from "hooks/useCountdown"
import { useFormat } from "hooks/useFormat"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

interface ResendCountdownProps {
  deadlineMs: number
  /** The resend actions, shown once the deadline has passed. */
  children: ReactNode
}

export function ResendCountdown({
  deadlineMs,
  children,
}: ResendCountdownProps) {
  const { t } = useTranslation("signIn")
  const { formatCountdown } = useFormat()
  const remainingSeconds = useCountdown(deadlineMs)
  if (remainingSeconds === 0) return children
  return (
    <Text
      role="timer"
      variant="compact"
      tone="secondary"
      className="py-3 text-center"
    >
      {t("code.resendIn", { countdown: formatCountdown(remainingSeconds) })}
    </Text>
  )
}
