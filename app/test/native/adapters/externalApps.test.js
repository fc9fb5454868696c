import { Linking } from "react-native"
import { externalApps } from "../../../adapters/externalApps"
import { isIos } from "../fakes/phone"

test("dials a formatted number without its separators", async () => {
  await externalApps.dialPhone("+39 (02) 1234-5678")

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+390212345678")
})

test("opens the platform's maps app with the address as one parameter", async () => {
  const query = "Via%20Cant%C3%B9%203%20%26%205%20%23B"

  await externalApps.openMaps("Via Cantù 3 & 5 #B")

  expect(Linking.openURL).toHaveBeenCalledWith(
    isIos ? `https://maps.apple.com/?q=${query}` : `geo:0,0?q=${query}`
  )
})
