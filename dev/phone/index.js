// Defines crypto.getRandomValues, so it precedes every module that uses it.
import "react-native-get-random-values"
import { createPhoneServices } from "../../app/entry/createPhoneServices"
import { registerApp } from "../../app/entry/registerApp"
import { DEV_SERVER_PORT } from "../devServerPort"
import { notifeePushService } from "./notifeePushService"

registerApp(async (serverUrl) => ({
  ...(await createPhoneServices(
    serverUrl || `http://localhost:${DEV_SERVER_PORT}`
  )),
  push: notifeePushService,
}))
