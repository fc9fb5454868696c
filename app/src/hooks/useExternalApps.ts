import { formatPhone } from "@fusewell/contract"
import { useTranslation } from "react-i18next"
import { useServices } from "./useServices"
import { useToast } from "./useToast"

/** Opens the dialler, the maps app or a link. On a device that cannot, a toast shows the target. */
export function useExternalApps() {
  const { t } = useTranslation(["common", "chat"])
  const { externalApps } = useServices()
  const { showToast } = useToast()

  function createFailureHandler(title: string, body: string) {
    return () => showToast({ tone: "waiting", title, body })
  }

  return {
    dialPhone: (phone: string) =>
      externalApps
        .dialPhone(phone)
        .catch(createFailureHandler(t("cannotCall"), formatPhone(phone))),
    openMaps: (destination: string) =>
      externalApps
        .openMaps(destination)
        .catch(createFailureHandler(t("cannotOpenMaps"), destination)),
    openUrl: (url: string) =>
      externalApps
        .openUrl(url)
        .catch(createFailureHandler(t("chat:cannotOpenLink"), url)),
  }
}
