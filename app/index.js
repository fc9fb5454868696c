// Defines crypto.getRandomValues, so it precedes every module that uses it.
import "react-native-get-random-values"
import { createPhoneServices } from "./entry/createPhoneServices"
import { registerApp } from "./entry/registerApp"
import { assertHttpsUrl } from "./entry/serverUrl"

registerApp(async (serverUrl) => {
  assertHttpsUrl(serverUrl)
  return createPhoneServices(serverUrl)
})
