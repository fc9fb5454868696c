import { MenuRow } from "components/MenuRow/MenuRow"
import { Section } from "components/Section/Section"
import Store from "lucide-react-native/icons/store"
import UsersRound from "lucide-react-native/icons/users-round"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import { useListStaffQuery } from "services/api/staffApi"

export function FirmSection() {
  const { t } = useTranslation(["team", "profile"])
  const navigation = useAppNavigation()
  const { data: staff } = useListStaffQuery()
  return (
    <Section label={t("profile:sections.firm")}>
      <MenuRow
        icon={UsersRound}
        label={t("title")}
        value={staff?.items.length.toString()}
        onPress={() => navigation.navigate("Team")}
      />
      <MenuRow
        icon={Store}
        label={t("firm.title")}
        onPress={() => navigation.navigate("FirmDetails")}
      />
    </Section>
  )
}
