import { Button } from "components/Button/Button"
import { EmptyState } from "components/EmptyState/EmptyState"
import { Header } from "components/Header/Header"
import { Icon } from "components/Icon/Icon"
import { ListRow } from "components/ListRow/ListRow"
import { QueryView } from "components/QueryView/QueryView"
import { ScrollScreen } from "components/ScrollScreen/ScrollScreen"
import MapPin from "lucide-react-native/icons/map-pin"
import Plus from "lucide-react-native/icons/plus"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useListAddressesQuery } from "services/api/accountApi"

export function AddressesScreen({ navigation }: ScreenProps<"Addresses">) {
  const { t } = useTranslation("profile")
  const addressesQuery = useListAddressesQuery()

  return (
    <ScrollScreen
      header={<Header title={t("addresses.title")} />}
      contentClassName="pb-4"
      footer={
        <Button
          size="footer"
          icon={Plus}
          label={t("addresses.add")}
          onPress={() => navigation.navigate("EditAddress", {})}
        />
      }
    >
      <QueryView query={addressesQuery}>
        {({ items: addresses }) => (
          <>
            {addresses.length === 0 && (
              <EmptyState
                picture="address"
                title={t("addresses.emptyTitle")}
                message={t("addresses.emptyMessage")}
              />
            )}
            {addresses.map(({ id, label, line, city, isDefault }) => (
              <ListRow
                key={id}
                leading={
                  <View className="h-11 w-11 items-center justify-center rounded-tile bg-accent-tint">
                    <Icon icon={MapPin} tone="accent" />
                  </View>
                }
                title={label}
                detail={`${line}, ${city}`}
                status={
                  isDefault
                    ? { tone: "good", text: t("addresses.default") }
                    : undefined
                }
                onPress={() =>
                  navigation.navigate("EditAddress", { addressId: id })
                }
              />
            ))}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  )
}
