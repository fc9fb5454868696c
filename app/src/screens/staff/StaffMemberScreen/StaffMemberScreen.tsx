import { EmptyState } from "components/EmptyState/EmptyState"
import { Header } from "components/Header/Header"
import { IconButton } from "components/IconButton/IconButton"
import { QueryView } from "components/QueryView/QueryView"
import { ScrollScreen } from "components/ScrollScreen/ScrollScreen"
import { useExternalApps } from "hooks/useExternalApps"
import Phone from "lucide-react-native/icons/phone"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useListStaffQuery } from "services/api/staffApi"
import { MemberDetails } from "./components/MemberDetails"

export function StaffMemberScreen({
  navigation,
  route,
}: ScreenProps<"StaffMember">) {
  const { t } = useTranslation("team")
  const { dialPhone } = useExternalApps()
  const staffQuery = useListStaffQuery()
  const member = staffQuery.data?.items.find(
    ({ id }) => id === route.params.staffId
  )

  return (
    <ScrollScreen
      header={
        <Header
          title={t("member.title")}
          action={
            member && (
              <IconButton
                icon={Phone}
                label={t("member.call", { name: member.fullName })}
                onPress={() => dialPhone(member.phone)}
              />
            )
          }
        />
      }
      contentClassName="pb-4"
    >
      <QueryView query={staffQuery}>
        {() =>
          member ? (
            <MemberDetails member={member} />
          ) : (
            <EmptyState
              picture="search"
              title={t("member.missing")}
              action={{
                label: t("member.backToTeam"),
                onPress: navigation.goBack,
              }}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  )
}
