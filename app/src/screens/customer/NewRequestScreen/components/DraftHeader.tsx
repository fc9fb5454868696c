import { Header } from "components/Header/Header"
import { IconButton } from "components/IconButton/IconButton"
import Trash from "lucide-react-native/icons/trash"
import { memo, useEffect, useState } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { hasContent, type RequestDraft } from "services/drafts/requestDraft"

interface DraftHeaderProps {
  /** Whether the form opened with a stored draft. */
  isResumed: boolean
  isSending: boolean
  onDiscard: () => void
}

export const DraftHeader = memo(function DraftHeader({
  isResumed,
  isSending,
  onDiscard,
}: DraftHeaderProps) {
  const { t } = useTranslation("newRequest")
  const { control, subscribe, getValues } = useFormContext<RequestDraft>()
  const type = useWatch({ control, name: "type" })
  const [isSaved, setIsSaved] = useState(isResumed)
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: () => setIsSaved(hasContent(getValues())),
      }),
    [subscribe, getValues]
  )

  return (
    <Header
      title={t(`header.${type}`)}
      subtitle={isSaved ? t("draft.saved") : undefined}
      action={
        isSaved && (
          <IconButton
            icon={Trash}
            size={20}
            tone="secondary"
            label={t("draft.discard")}
            disabled={isSending}
            onPress={onDiscard}
          />
        )
      }
    />
  )
})
