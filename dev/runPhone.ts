import { execFileSync, spawn } from "node:child_process"
import path from "node:path"
import { DEV_SERVER_PORT } from "./devServerPort"

const APP_DIRECTORY = path.join(import.meta.dirname, "../app")
const PHONE_DIRECTORY = path.join(import.meta.dirname, "phone")

const [platform, ...runOptions] = process.argv.slice(2)

const metro = spawn("react-native", ["start"], {
  cwd: PHONE_DIRECTORY,
  stdio: ["ignore", "inherit", "inherit"],
})
process.on("exit", () => metro.kill())

execFileSync(
  "react-native",
  [`run-${platform}`, "--no-packager", ...runOptions],
  { cwd: APP_DIRECTORY, stdio: "inherit" }
)

if (platform === "android") {
  // Makes this computer's port reachable as localhost on the device.
  const socket = `tcp:${DEV_SERVER_PORT}`
  execFileSync("adb", ["reverse", socket, socket], { stdio: "inherit" })
}

console.log(
  "The app uses the server of `npm run dev`, whose page shows the sign-in codes."
)
