import { posix } from "node:path"
import { fileURLToPath } from "node:url"
import { CachesDirectoryPath } from "./fileSystem"
import { isIos, phone } from "./phone"

export default {
  async open({ url, type, failOnCancel = true }) {
    const path = fileURLToPath(url)
    if (!isIos && !path.startsWith(`${CachesDirectoryPath}/`)) {
      throw new Error(`Failed to find configured root that contains ${path}`)
    }
    if (phone.dismissesShareSheet) {
      if (failOnCancel) throw new Error("User did not share")
      return { success: false, dismissedAction: true }
    }
    const { size } = phone.files.get(path)
    phone.sharedFiles.push({ name: posix.basename(path), type, size })
    return { success: true }
  },
}
