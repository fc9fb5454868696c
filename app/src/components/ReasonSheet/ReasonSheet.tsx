import { LIMITS, reasonSchema } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { ChipGroup } from "components/ChipGroup/ChipGroup"
import { ErrorBanner } from "components/ErrorBanner/ErrorBanner"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { Sheet } from "components/Sheet/Sheet"
import { Text } from "components/Text/Text"
import { TextField } from "components/TextField/TextField"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { describeIssue } from "utils/describeIssue"

interface ReasonSheetProps extends OverlayControlProps {
  title: string
  /** What confirming does. */
  message?: string
  quickReasons: string[]
  /** The label of the free-text field. */
  detailsLabel?: string
  confirmLabel: string
  /**
   * Receives the quick reason and the details as one text, which may be empty.
   * A rejection is shown and keeps the text. Success calls `onClose`.
   */
  onConfirm: (reason: string) => unknown
  children?: ReactNode
}

export function ReasonSheet({
  isOpen,
  onClose,
  title,
  message,
  quickReasons,
  detailsLabel,
  confirmLabel,
  onConfirm,
  children,
}: ReasonSheetProps) {
  const { t } = useTranslation()
  const { t: translateError } = useTranslation("errors")
  const [quickReason, setQuickReason] = useState<string | null>(null)
  const [details, setDetails] = useState("")
  const reason = reasonSchema.safeParse(
    [quickReason, details.trim()].filter(Boolean).join(". "),
    {
      error: (issue) => describeIssue(issue, translateError),
    }
  )

  const { runAction, isBusy, error, clearError } = useAsyncAction(async () => {
    if (!reason.success) return
    await onConfirm(reason.data)
    onClose()
    setQuickReason(null)
    setDetails("")
  })

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={() => {
        clearError()
        onClose()
      }}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            size="footer"
            label={confirmLabel}
            isBusy={isBusy}
            disabled={!reason.success}
            onPress={runAction}
          />
        </>
      }
    >
      {message ? <Text tone="secondary">{message}</Text> : null}
      {quickReasons.length > 0 && (
        <ChipGroup
          label={t("reason.label")}
          options={quickReasons.map((label) => ({ label, value: label }))}
          value={quickReason}
          onChange={(value) =>
            setQuickReason(value === quickReason ? null : value)
          }
        />
      )}
      <TextField
        multiline
        isOptional
        label={detailsLabel ?? t("reason.details")}
        value={details}
        onChangeText={setDetails}
        maxCharacters={LIMITS.reason.max}
        error={reason.error?.issues[0]?.message}
      />
      {children}
    </Sheet>
  )
}
