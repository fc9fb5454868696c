import { ConfirmDialog } from "components/ConfirmDialog/ConfirmDialog"
import { Section } from "components/Section/Section"
import { SwitchRow } from "components/SwitchRow/SwitchRow"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useDisclosure } from "hooks/useDisclosure"
import { useToast } from "hooks/useToast"
import KeyRound from "lucide-react-native/icons/key-round"
import Siren from "lucide-react-native/icons/siren"
import { useTranslation } from "react-i18next"
import type { MemberUpdates } from "../useMemberUpdates"

export function DutiesSection({ member, updateMember }: MemberUpdates) {
  const { t } = useTranslation("team", { keyPrefix: "member" })
  const { showError } = useToast()
  const isCurrentUser = useCurrentUser().id === member.id
  const resignDialog = useDisclosure()

  return (
    <Section label={t("duties")}>
      <SwitchRow
        hasDivider
        icon={Siren}
        label={t("onCall")}
        description={t("onCallHint")}
        value={member.isOnCall}
        onChange={(isOnCall) => updateMember({ isOnCall }).catch(showError)}
      />
      <SwitchRow
        hasDivider
        icon={KeyRound}
        label={t("owner")}
        description={t("ownerHint")}
        value={member.isOwner}
        onChange={(isOwner) =>
          isCurrentUser
            ? resignDialog.open()
            : updateMember({ isOwner }).catch(showError)
        }
      />
      <ConfirmDialog
        isOpen={resignDialog.isOpen}
        onClose={resignDialog.close}
        title={t("resignTitle")}
        message={t("resignMessage")}
        confirmLabel={t("resign")}
        onConfirm={() => updateMember({ isOwner: false })}
      />
    </Section>
  )
}
