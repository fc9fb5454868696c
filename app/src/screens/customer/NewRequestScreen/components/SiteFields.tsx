import { AddressFields } from "components/AddressFields/AddressFields"
import { Banner } from "components/Banner/Banner"
import { Card } from "components/Card/Card"
import { FieldError } from "components/FieldError/FieldError"
import { Section } from "components/Section/Section"
import { SwitchRow } from "components/SwitchRow/SwitchRow"
import { useServices } from "hooks/useServices"
import { useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { isAddressRemoved } from "../requestFormSchema"
import type { RequestForm } from "../useRequestForm"
import type { Site } from "../useSite"
import { AddressRow } from "./AddressRow"

interface SiteFieldsProps {
  form: RequestForm
  site: Site
  onChooseAddress: () => void
}

export function SiteFields({ form, site, onChooseAddress }: SiteFieldsProps) {
  const { t } = useTranslation(["newRequest", "common", "errors"])
  const { permissions } = useServices()
  const { errors } = useFormState({ control: form.control, name: "addressId" })
  const { locationState, hasCoordinates } = site
  const isLocating = locationState === "locating"

  function getError(): string | undefined {
    if (isAddressRemoved(site.addressId, site.addresses)) {
      return t("errors:address_not_found")
    }
    return errors.addressId && t("site.required")
  }

  function getLocationHint(): string | undefined {
    if (isLocating) return t("site.locating")
    return hasCoordinates ? t("site.located") : undefined
  }

  return (
    <Section label={t("site.label")}>
      <Card hasRows className="mt-1">
        <AddressRow site={site} onChooseAddress={onChooseAddress} />
        <View className="border-t border-hairline">
          <SwitchRow
            label={t("site.useLocation")}
            description={getLocationHint()}
            value={hasCoordinates || isLocating}
            onChange={site.toggleLocation}
          />
        </View>
      </Card>
      <FieldError message={getError()} />
      {locationState === "denied" && (
        <Banner
          tone="waiting"
          message={t("site.denied")}
          action={{
            label: t("common:actions.openSettings"),
            onPress: () => void permissions.openSettings(),
          }}
          className="mt-2"
        />
      )}
      {locationState === "unavailable" && (
        <Banner
          tone="waiting"
          message={t("site.unavailable")}
          className="mt-2"
        />
      )}
      {site.isNewAddress && (
        <View className="pt-4">
          <AddressFields form={form} />
        </View>
      )}
    </Section>
  )
}
