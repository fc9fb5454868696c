import { MenuRow } from "components/MenuRow/MenuRow"
import { Section } from "components/Section/Section"
import { useCurrentUser } from "hooks/useCurrentUser"
import MapPin from "lucide-react-native/icons/map-pin"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import UserRound from "lucide-react-native/icons/user-round"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import { useListAddressesQuery } from "services/api/accountApi"

export function AccountSection() {
  const { t } = useTranslation("profile")
  const navigation = useAppNavigation()
  const { role, email, isEmailConfirmed } = useCurrentUser()
  const isCustomer = role === "customer"
  const { data: addresses } = useListAddressesQuery(undefined, {
    skip: !isCustomer,
  })

  return (
    <Section label={t("sections.account")}>
      <MenuRow
        icon={UserRound}
        label={t("details.title")}
        description={
          email && !isEmailConfirmed ? t("email.unconfirmed") : undefined
        }
        onPress={() => navigation.navigate("EditProfile")}
      />
      {isCustomer && (
        <MenuRow
          icon={MapPin}
          label={t("addresses.title")}
          value={addresses?.items.length.toString()}
          onPress={() => navigation.navigate("Addresses")}
        />
      )}
      <MenuRow
        icon={ShieldCheck}
        label={t("privacy.title")}
        onPress={() => navigation.navigate("Privacy")}
      />
    </Section>
  )
}
