import { Button } from "components/Button/Button"
import { ErrorBanner } from "components/ErrorBanner/ErrorBanner"
import { OfflineNotice } from "components/OfflineNotice/OfflineNotice"
import type { useAsyncAction } from "hooks/useAsyncAction"
import { useIsOnline } from "hooks/useIsOnline"

interface SubmitButtonProps {
  label: string
  action: ReturnType<typeof useAsyncAction<[]>>
  disabled?: boolean
  offlineMessage?: string
}

/** The footer button of an action that needs the server, below its error or an offline notice. */
export function SubmitButton({
  label,
  action,
  disabled = false,
  offlineMessage,
}: SubmitButtonProps) {
  const isOnline = useIsOnline()
  return (
    <>
      {isOnline && <ErrorBanner error={action.error} />}
      <OfflineNotice message={offlineMessage} />
      <Button
        size="footer"
        label={label}
        disabled={disabled || !isOnline}
        isBusy={action.isBusy}
        onPress={action.runAction}
      />
    </>
  )
}
