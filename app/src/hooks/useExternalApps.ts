import { formatPhone } from "@fusewell/contract"
import { useTranslation } from "react-i18next"
import { useServices } from "./useServices"
import { useToast } from "./useToast"

/** Opens the dialler or the maps app. On a device without one, a toast shows the number or address. */
export function useExternalApps() {
  const { t } = useTranslation()
  const { externalApps } = useServices()
  const { showToast } = useToast()
  return {
    dialPhone: (phone: string) =>
      externalApps
        .dialPhone(phone)
        .catch(() =>
          showToast({
            tone: "waiting",
            title: t("cannotCall"),
            body: formatPhone(phone),
          })
        ),
    openMaps: (destination: string) =>
      externalApps
        .openMaps(destination)
        .catch(() =>
          showToast({
            tone: "waiting",
            title: t("cannotOpenMaps"),
            body: destination,
          })
        ),
  }
}
