import { AddressFields } from "components/AddressFields/AddressFields"
import { Card } from "components/Card/Card"
import { OptionRow } from "components/OptionRow/OptionRow"
import MapPin from "lucide-react-native/icons/map-pin"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import type { PhonedInForm } from "../usePhonedInForm"

export function CallerAddress({ call }: { call: PhonedInForm }) {
  const { t } = useTranslation("office")
  const { form, savedAddresses, savedAddress, chooseAddressId } = call

  return (
    <>
      {savedAddresses.length > 0 && (
        <Card hasRows role="radiogroup" aria-label={t("phonedIn.address")}>
          {savedAddresses.map(({ id, label, line, city }) => (
            <OptionRow
              key={id}
              icon={MapPin}
              label={label}
              description={`${line}, ${city}`}
              isSelected={id === savedAddress?.id}
              onPress={() => chooseAddressId(id)}
            />
          ))}
          <OptionRow
            icon={Plus}
            label={t("phonedIn.otherAddress")}
            isSelected={!savedAddress}
            hasDivider={false}
            onPress={() => chooseAddressId(null)}
          />
        </Card>
      )}
      {!savedAddress && <AddressFields form={form} hasLabelField={false} />}
    </>
  )
}
