import { Header } from "components/Header/Header"
import { IconButton } from "components/IconButton/IconButton"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useExternalApps } from "hooks/useExternalApps"
import { useFirm } from "hooks/useFirm"
import { useRequestWording } from "hooks/useRequestWording"
import Phone from "lucide-react-native/icons/phone"
import { useTranslation } from "react-i18next"
import type { ChatSubject } from "../useChatSubject"

export function ChatHeader({ subject }: { subject?: ChatSubject }) {
  const { t } = useTranslation("chat")
  const { getRequestTitle, localizeName } = useRequestWording()
  const { dialPhone } = useExternalApps()
  const firm = useFirm()
  const isStaff = useCurrentUser().role === "staff"
  if (!subject) {
    return <Header title={t(isStaff ? "untitled" : "supportTitle")} />
  }

  const { request, customerName, customerPhone } = subject
  const name = isStaff ? localizeName(customerName) : t("supportTitle")
  const phone = isStaff ? customerPhone : firm?.supportPhone
  return (
    <Header
      title={name}
      subtitle={
        request
          ? `#${request.number} · ${getRequestTitle(request)}`
          : t("generalSubject")
      }
      action={
        phone ? (
          <IconButton
            icon={Phone}
            label={t("call", { name })}
            onPress={() => dialPhone(phone)}
          />
        ) : null
      }
    />
  )
}
