import { LIMITS } from "@fusewell/contract"
import { Avatar } from "components/Avatar/Avatar"
import { Card } from "components/Card/Card"
import { ErrorBanner } from "components/ErrorBanner/ErrorBanner"
import { FormPhoneField } from "components/FormPhoneField/FormPhoneField"
import { FormTextField } from "components/FormTextField/FormTextField"
import { StatusLine } from "components/StatusLine/StatusLine"
import { Text } from "components/Text/Text"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { PhonedInForm } from "../usePhonedInForm"

export function CallerFields({ call }: { call: PhonedInForm }) {
  const { t } = useTranslation("office")
  const { form, lookup, knownName } = call
  const isNewCustomer = lookup.currentData?.customer === null

  return (
    <>
      <Text role="heading" variant="section">
        {t("phonedIn.caller")}
      </Text>
      <FormPhoneField
        control={form.control}
        name="phone"
        label={t("phonedIn.phone")}
        hint={isNewCustomer ? t("phonedIn.newCustomer") : undefined}
        autoComplete="off"
        autoFocus
      />
      <ErrorBanner error={lookup.error} onRetry={lookup.refetch} />
      {knownName ? (
        <Card
          accessible
          aria-live="polite"
          className="flex-row items-center gap-3"
        >
          <Avatar name={knownName} />
          <View className="flex-1">
            <Text variant="title">{knownName}</Text>
            <StatusLine tone="good" text={t("phonedIn.knownCustomer")} />
          </View>
        </Card>
      ) : (
        <FormTextField
          control={form.control}
          name="fullName"
          label={t("phonedIn.fullName")}
          maxCharacters={LIMITS.fullName.max}
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
    </>
  )
}
