import { Banner } from "components/Banner/Banner"
import { Button } from "components/Button/Button"
import { Header } from "components/Header/Header"
import { QueryView } from "components/QueryView/QueryView"
import { ScrollScreen } from "components/ScrollScreen/ScrollScreen"
import { useDisclosure } from "hooks/useDisclosure"
import Plus from "lucide-react-native/icons/plus"
import Siren from "lucide-react-native/icons/siren"
import { useTranslation } from "react-i18next"
import { useListStaffQuery } from "services/api/staffApi"
import { AddMemberSheet } from "./components/AddMemberSheet"
import { MemberRow } from "./components/MemberRow"

export function TeamScreen() {
  const { t } = useTranslation("team")
  const addSheet = useDisclosure()
  const staffQuery = useListStaffQuery()
  const count = staffQuery.data?.items.length

  return (
    <ScrollScreen
      header={
        <Header
          title={t("title")}
          subtitle={count ? t("memberCount", { count }) : undefined}
        />
      }
      contentClassName="pb-4"
      footer={
        <Button
          size="footer"
          icon={Plus}
          label={t("add.title")}
          onPress={addSheet.open}
        />
      }
    >
      <QueryView query={staffQuery}>
        {({ items: members }) => (
          <>
            {members.map((member) => (
              <MemberRow key={member.id} member={member} />
            ))}
            {!members.some(({ isOnCall }) => isOnCall) && (
              <Banner
                icon={Siren}
                message={t("nobodyOnCall")}
                className="mx-4 mt-4"
              />
            )}
          </>
        )}
      </QueryView>
      <AddMemberSheet isOpen={addSheet.isOpen} onClose={addSheet.close} />
    </ScrollScreen>
  )
}
