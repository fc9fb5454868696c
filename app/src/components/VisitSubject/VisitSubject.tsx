import type { Appointment } from "@fusewell/contract"
import { AreaArt } from "components/AreaArt/AreaArt"
import { Text } from "components/Text/Text"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { formatSite } from "utils/scheduling"

/** What a visit is for, and where. */
export function VisitSubject({ request }: Pick<Appointment, "request">) {
  const { t } = useTranslation("requests")
  return (
    <View className="flex-row items-center gap-3.5">
      <AreaArt area={request.area} className="h-11 w-[52px]" />
      <View className="flex-1 gap-px">
        <Text weight="semibold" numberOfLines={2}>
          {request.title}
        </Text>
        <Text variant="detail" tone="secondary">
          {request.address ? formatSite(request) : t("sharedLocation")}
        </Text>
      </View>
    </View>
  )
}
