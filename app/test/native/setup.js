import "react-native-get-random-values"
import axios from "axios"
import { phone, resetPhone } from "./fakes/phone"

jest.mock("@dr.pogodin/react-native-fs", () => require("./fakes/fileSystem"))
jest.mock("@react-native-community/image-editor", () =>
  require("./fakes/imageEditor")
)
jest.mock("@react-native-community/netinfo", () => require("./fakes/netInfo"))
jest.mock("react-native-calendar-events", () =>
  require("./fakes/calendarEvents")
)
jest.mock("react-native-device-info", () => require("./fakes/deviceInfo"))
jest.mock("react-native-geolocation-service", () =>
  require("./fakes/geolocation")
)
jest.mock("react-native-get-random-values", () =>
  require("./fakes/randomValues")
)
jest.mock("react-native-image-crop-picker", () =>
  require("./fakes/imagePicker")
)
jest.mock("react-native-keychain", () => require("./fakes/keychain"))
jest.mock("react-native-localize", () => require("./fakes/localize"))
jest.mock("react-native-mmkv", () => require("./fakes/mmkv"))
jest.mock("react-native-permissions", () => require("./fakes/permissions"))
jest.mock("react-native-share", () => require("./fakes/share"))

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest")
)
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
)

axios.defaults.adapter = (request) => phone.serveRequest(request)

beforeEach(resetPhone)
