import { useIsFocused } from "@react-navigation/native"
import { Header } from "components/Header/Header"
import { QueryFallback } from "components/QueryView/QueryFallback"
import { Screen } from "components/Screen/Screen"
import { useVisitQuery } from "hooks/useVisitQuery"
import type { ScreenProps } from "navigation/types"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { Confirmation } from "./components/Confirmation"

export function BookingConfirmedScreen({
  route,
  navigation,
}: ScreenProps<"BookingConfirmed">) {
  const { t } = useTranslation("booking")
  const isFocused = useIsFocused()
  const query = useVisitQuery(route.params)
  const appointment = query.currentData?.appointment
  const hasEnded =
    appointment !== undefined && appointment.status !== "confirmed"

  useEffect(() => {
    if (hasEnded && isFocused) navigation.goBack()
  }, [hasEnded, isFocused, navigation])

  if (appointment) {
    return <Confirmation appointment={appointment} onDone={navigation.goBack} />
  }
  return (
    <Screen>
      <Header title={t("card.label")} />
      <QueryFallback query={query} />
    </Screen>
  )
}
