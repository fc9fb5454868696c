import { PersonHeader } from "components/PersonHeader/PersonHeader"
import { ScrollScreen } from "components/ScrollScreen/ScrollScreen"
import { Section } from "components/Section/Section"
import { Text } from "components/Text/Text"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useServices } from "hooks/useServices"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AccountSection } from "./components/AccountSection"
import { FirmSection } from "./components/FirmSection"
import { HelpSection } from "./components/HelpSection"
import { LanguageRow } from "./components/LanguageRow"
import { NotificationsRow } from "./components/NotificationsRow"
import { SignOutRow } from "./components/SignOutRow"

export function ProfileScreen() {
  const { t } = useTranslation("profile")
  const user = useCurrentUser()
  const { device } = useServices()

  return (
    <ScrollScreen contentClassName="gap-6 px-6 pt-5">
      <PersonHeader person={user} />
      <AccountSection />
      {user.isOwner && <FirmSection />}
      <Section label={t("sections.preferences")}>
        <NotificationsRow />
        <LanguageRow />
      </Section>
      <View className="pb-4">
        <HelpSection />
        <SignOutRow />
        <Text variant="detail" tone="secondary" className="pt-2 text-center">
          {t("version", { version: device.appVersion })}
        </Text>
      </View>
    </ScrollScreen>
  )
}
