import { formatPhone, type RequestDetail } from "@fusewell/contract"
import { Avatar } from "components/Avatar/Avatar"
import { Button } from "components/Button/Button"
import { Card } from "components/Card/Card"
import { StatusLine } from "components/StatusLine/StatusLine"
import { Text } from "components/Text/Text"
import { useExternalApps } from "hooks/useExternalApps"
import { useRequestWording } from "hooks/useRequestWording"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Phone from "lucide-react-native/icons/phone"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { formatAddress } from "utils/address"
import { MapsLink } from "./components/MapsLink"

const COORDINATE_DECIMAL_PLACES = 5

export function CustomerCard({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(["office", "common", "requests"])
  const navigation = useAppNavigation()
  const { dialPhone } = useExternalApps()
  const { localizeName } = useRequestWording()
  const { address, lat, lng, threadId } = request
  const { phone, hasSignedIn } = request.customer
  const name = localizeName(request.customerName)

  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <Avatar name={name} />
        <View className="flex-1">
          <Text variant="title">{name}</Text>
          <Text selectable variant="compact" tone="secondary">
            {phone ? formatPhone(phone) : t("customer.erased")}
          </Text>
          {phone && !hasSignedIn ? (
            <StatusLine tone="waiting" text={t("customer.notSignedIn")} />
          ) : null}
        </View>
      </View>
      {phone ? (
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="outlined"
            icon={Phone}
            label={t("common:actions.call")}
            onPress={() => dialPhone(phone)}
            className="grow"
          />
          <Button
            variant="outlined"
            icon={MessageCircle}
            label={t("customer.chat")}
            badgeCount={request.unreadCount}
            onPress={() =>
              navigation.navigate("Chat", { threadId, requestId: request.id })
            }
            className="grow"
          />
        </View>
      ) : null}
      {address && (
        <MapsLink
          destination={formatAddress(address)}
          detail={address.accessNotes}
        />
      )}
      {lat !== null && lng !== null && (
        <MapsLink
          destination={[lat, lng]
            .map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_PLACES))
            .join(", ")}
          detail={t("requests:sharedLocation")}
        />
      )}
    </Card>
  )
}
