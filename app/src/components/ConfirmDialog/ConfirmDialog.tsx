import { Button } from "components/Button/Button"
import { ErrorBanner } from "components/ErrorBanner/ErrorBanner"
import { Fade } from "components/Fade/Fade"
import { Overlay, type OverlayControlProps } from "components/Overlay/Overlay"
import { Text } from "components/Text/Text"
import { useAsyncAction } from "hooks/useAsyncAction"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

const CARD_FRAME = {
  margin: "auto",
  width: "86%",
  maxWidth: 360,
  maxHeight: "86%",
} as const

interface ConfirmDialogProps extends OverlayControlProps {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  /** A returned promise shows a spinner, and its rejection an error. Success calls `onClose`. */
  onConfirm: () => unknown
  /** Drawn below the message. */
  children?: ReactNode
}

function DialogCard({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation()
  const { runAction, isBusy, error } = useAsyncAction(async () => {
    await onConfirm()
    onClose()
  })
  return (
    <Fade isVisible={isOpen} style={CARD_FRAME}>
      <View className="shrink overflow-hidden rounded-sheet border border-hairline bg-surface">
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName="gap-2.5 p-5 pt-6"
        >
          <Text role="heading" variant="section" className="text-center">
            {title}
          </Text>
          <Text tone="secondary" className="text-center">
            {message}
          </Text>
          {children}
          <ErrorBanner error={error} />
          <Button
            label={confirmLabel}
            isBusy={isBusy}
            onPress={runAction}
            className="mt-2"
          />
          <Button
            variant="outlined"
            label={cancelLabel ?? t("actions.cancel")}
            disabled={isBusy}
            onPress={onClose}
          />
        </ScrollView>
      </View>
    </Fade>
  )
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  return (
    <Overlay
      isOpen={props.isOpen}
      onClose={props.onClose}
      label={props.title}
      renderContent={(isOpen) => <DialogCard {...props} isOpen={isOpen} />}
    />
  )
}
