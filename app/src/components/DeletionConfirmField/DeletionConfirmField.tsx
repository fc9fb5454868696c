import { TextField } from "components/TextField/TextField"
import { useTranslation } from "react-i18next"

/** The same in every language. */
const CONFIRMATION_WORD = "DELETE"

export function isDeletionConfirmed(typedText: string): boolean {
  return typedText.trim().toUpperCase() === CONFIRMATION_WORD
}

interface DeletionConfirmFieldProps {
  value: string
  onChangeText: (text: string) => void
}

export function DeletionConfirmField(props: DeletionConfirmFieldProps) {
  const { t } = useTranslation("profile")
  return (
    <TextField
      label={t("deletion.confirmLabel", { word: CONFIRMATION_WORD })}
      placeholder={CONFIRMATION_WORD}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      className="pt-2"
      {...props}
    />
  )
}
