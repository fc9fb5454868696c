import { IconButton } from "components/IconButton/IconButton"
import { useExternalApps } from "hooks/useExternalApps"
import { useFirm } from "hooks/useFirm"
import Phone from "lucide-react-native/icons/phone"
import { useTranslation } from "react-i18next"
import type { Tone } from "theme/tones"

export function CallSupportButton({ tone }: { tone?: Tone }) {
  const { t } = useTranslation()
  const { dialPhone } = useExternalApps()
  const firm = useFirm()
  if (!firm) return null
  return (
    <IconButton
      icon={Phone}
      tone={tone}
      label={t("actions.callUs")}
      onPress={() => dialPhone(firm.supportPhone)}
    />
  )
}
