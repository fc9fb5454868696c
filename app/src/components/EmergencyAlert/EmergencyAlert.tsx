import { formatPhone } from "@fusewell/contract"
import { clsx } from "clsx"
import { Button } from "components/Button/Button"
import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useExternalApps } from "hooks/useExternalApps"
import { useFirm } from "hooks/useFirm"
import Phone from "lucide-react-native/icons/phone"
import Siren from "lucide-react-native/icons/siren"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

const APPEARANCES = {
  unsent: {
    className: "bg-accent-solid",
    icon: TriangleAlert,
    titleTone: "on-accent",
    messageTone: "on-accent",
    buttonVariant: "outlined",
  },
  unseen: {
    className: "bg-accent-tint",
    icon: Siren,
    titleTone: "accent",
    messageTone: "primary",
    buttonVariant: "primary",
  },
} as const

/** Offers the firm's emergency line while nobody there knows of the customer's emergency. */
export function EmergencyAlert({ state }: { state: keyof typeof APPEARANCES }) {
  const { t } = useTranslation("requests")
  const { dialPhone } = useExternalApps()
  const phone = useFirm()?.emergencyPhone
  const { className, icon, titleTone, messageTone, buttonVariant } =
    APPEARANCES[state]
  const title = t(`emergency.${state}`)
  const message = t(`emergency.${state}Hint`)
  useAnnouncement(`${title}. ${message}`)

  return (
    <View role="alert" className={clsx("gap-2 rounded-card p-3.5", className)}>
      <View className="flex-row items-center gap-2.5">
        <Icon icon={icon} tone={titleTone} size={22} />
        <Text
          variant="header"
          weight="bold"
          tone={titleTone}
          className="flex-1"
        >
          {title}
        </Text>
      </View>
      <Text tone={messageTone}>{message}</Text>
      {phone ? (
        <Button
          variant={buttonVariant}
          icon={Phone}
          label={t("emergency.call", { phone: formatPhone(phone) })}
          onPress={() => dialPhone(phone)}
          className="mt-1"
        />
      ) : null}
    </View>
  )
}
