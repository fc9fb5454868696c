import {
  DeletionConfirmField,
  isDeletionConfirmed,
} from "components/DeletionConfirmField/DeletionConfirmField"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Header } from "components/Header/Header"
import { IconNote } from "components/IconNote/IconNote"
import { Section } from "components/Section/Section"
import { SubmitButton } from "components/SubmitButton/SubmitButton"
import { Text } from "components/Text/Text"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useSession } from "hooks/useSession"
import Archive from "lucide-react-native/icons/archive"
import X from "lucide-react-native/icons/x"
import { useState } from "react"
import { useTranslation } from "react-i18next"

const REMOVED_DATA_BY_ROLE = {
  customer: ["identity", "content", "requests", "device"],
  staff: ["staffIdentity", "access", "device"],
} as const

export function DeleteAccountScreen() {
  const { t } = useTranslation("profile")
  const { role } = useCurrentUser()
  const deletion = useAsyncAction(useSession().deleteAccount)
  const [confirmation, setConfirmation] = useState("")

  return (
    <FormScreen
      header={<Header title={t("deletion.title")} />}
      contentClassName="gap-6 px-4 py-5"
      footer={
        <SubmitButton
          label={t("deletion.confirm")}
          offlineMessage={t("deletion.offline")}
          action={deletion}
          disabled={!isDeletionConfirmed(confirmation)}
        />
      }
    >
      <Text role="heading" variant="hero">
        {t("deletion.heading")}
      </Text>
      <Section label={t("deletion.removedTitle")} className="gap-2.5">
        {REMOVED_DATA_BY_ROLE[role].map((kind) => (
          <IconNote key={kind} icon={X} text={t(`deletion.removed.${kind}`)} />
        ))}
      </Section>
      <Section label={t("deletion.keptTitle")} className="gap-2.5">
        <IconNote
          icon={Archive}
          iconTone="secondary"
          text={t(`deletion.kept.${role}`)}
        />
      </Section>
      <DeletionConfirmField
        value={confirmation}
        onChangeText={setConfirmation}
      />
    </FormScreen>
  )
}
