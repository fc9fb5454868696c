import { MenuRow } from "components/MenuRow/MenuRow"
import { Section } from "components/Section/Section"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useExternalApps } from "hooks/useExternalApps"
import { useFirm } from "hooks/useFirm"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Phone from "lucide-react-native/icons/phone"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"

export function HelpSection() {
  const { t } = useTranslation("profile")
  const navigation = useAppNavigation()
  const { role } = useCurrentUser()
  const firm = useFirm()
  const { dialPhone } = useExternalApps()
  return (
    <Section label={t("sections.help")}>
      {role === "customer" && (
        <MenuRow
          icon={MessageCircle}
          label={t("supportChat")}
          onPress={() => navigation.navigate("Chat", {})}
        />
      )}
      {firm && (
        <MenuRow
          icon={Phone}
          label={t(`call.${role}`)}
          onPress={() => dialPhone(firm.supportPhone)}
        />
      )}
    </Section>
  )
}
