import { AddressFields } from "components/AddressFields/AddressFields"
import { Button } from "components/Button/Button"
import { ContactFields } from "components/ContactFields/ContactFields"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Logo } from "components/Logo/Logo"
import { SubmitButton } from "components/SubmitButton/SubmitButton"
import { Text } from "components/Text/Text"
import { useSession } from "hooks/useSession"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useProfileSetup } from "./useProfileSetup"

export function ProfileSetupScreen() {
  const { t } = useTranslation("signIn")
  const { signOut } = useSession()
  const { form, needsAddress, save } = useProfileSetup()

  return (
    <FormScreen
      contentClassName="gap-5 px-4 pb-5 pt-1.5"
      footer={<SubmitButton label={t("setup.save")} action={save} />}
    >
      <View className="flex-row flex-wrap items-center justify-between">
        <Logo />
        <Button
          variant="text"
          size="compact"
          label={t("setup.changeNumber")}
          onPress={signOut}
        />
      </View>
      <View className="gap-2 pb-1">
        <Text role="heading" variant="hero">
          {t("setup.title")}
        </Text>
        {needsAddress && (
          <Text tone="secondary">{t("setup.instructions")}</Text>
        )}
      </View>
      <ContactFields form={form} />
      {needsAddress && (
        <>
          <Text role="heading" variant="section" className="pt-2">
            {t("setup.defaultAddress")}
          </Text>
          <AddressFields form={form} />
        </>
      )}
    </FormScreen>
  )
}
