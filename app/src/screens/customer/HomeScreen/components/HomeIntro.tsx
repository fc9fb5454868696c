import { Button } from "components/Button/Button"
import { CallSupportButton } from "components/CallSupportButton/CallSupportButton"
import { EmergencyAlert } from "components/EmergencyAlert/EmergencyAlert"
import { Logo } from "components/Logo/Logo"
import { ReminderNotice } from "components/ReminderNotice/ReminderNotice"
import { Text } from "components/Text/Text"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useAppNavigation } from "navigation/useAppNavigation"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { getFirstName } from "utils/names"
import { AreaTiles } from "./AreaTiles"
import { EmergencyButton } from "./EmergencyButton"

/** Everything above the request rows. */
export const HomeIntro = memo(function HomeIntro({
  hasUnsentEmergency,
}: {
  hasUnsentEmergency: boolean
}) {
  const { t } = useTranslation("requests")
  const navigation = useAppNavigation()
  const { fullName } = useCurrentUser()

  return (
    <>
      <View className="min-h-14 flex-row items-center justify-between pl-4 pr-1.5">
        <Logo />
        <CallSupportButton tone="secondary" />
      </View>
      <View className="gap-3 px-4">
        <Text role="heading" variant="hero">
          {t("home.greeting", { name: getFirstName(fullName) })}
        </Text>
        {hasUnsentEmergency ? (
          <EmergencyAlert state="unsent" />
        ) : (
          <EmergencyButton />
        )}
        <AreaTiles />
        <ReminderNotice />
      </View>
      <View className="flex-row items-center justify-between gap-3 px-4 pt-2">
        <Text role="heading" variant="section" className="shrink">
          {t("home.yourRequests")}
        </Text>
        <Button
          variant="text"
          size="compact"
          label={t("closed.title")}
          onPress={() => navigation.navigate("History")}
        />
      </View>
    </>
  )
})
