import { Banner } from "components/Banner/Banner"
import { Header } from "components/Header/Header"
import { MenuRow } from "components/MenuRow/MenuRow"
import { ScrollScreen } from "components/ScrollScreen/ScrollScreen"
import { Section } from "components/Section/Section"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import Trash from "lucide-react-native/icons/trash"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { DataUsageRow } from "./components/DataUsageRow"
import { DownloadDataRow } from "./components/DownloadDataRow"
import { RemindersSection } from "./components/RemindersSection"
import { SessionsSection } from "./components/SessionsSection"

export function PrivacyScreen({ navigation }: ScreenProps<"Privacy">) {
  const { t } = useTranslation("profile")
  return (
    <ScrollScreen
      header={<Header title={t("privacy.title")} />}
      contentClassName="gap-6 px-6 py-5"
    >
      <Banner
        tone="good"
        icon={ShieldCheck}
        title={t("privacy.promiseTitle")}
        message={t("privacy.promise")}
      />
      <RemindersSection />
      <SessionsSection />
      <Section label={t("privacy.yourData")}>
        <DataUsageRow />
        <DownloadDataRow />
        <MenuRow
          isDestructive
          hasChevron
          hasDivider={false}
          icon={Trash}
          label={t("deletion.title")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </Section>
    </ScrollScreen>
  )
}
