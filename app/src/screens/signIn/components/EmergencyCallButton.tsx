import { Button } from "components/Button/Button"
import { useExternalApps } from "hooks/useExternalApps"
import { useFirm } from "hooks/useFirm"
import Phone from "lucide-react-native/icons/phone"
import { useTranslation } from "react-i18next"

export function EmergencyCallButton() {
  const { t } = useTranslation("signIn")
  const firm = useFirm()
  const { dialPhone } = useExternalApps()
  if (!firm) return null
  return (
    <Button
      variant="text"
      icon={Phone}
      label={t("emergencyCall")}
      onPress={() => dialPhone(firm.emergencyPhone)}
      className="mt-auto"
    />
  )
}
