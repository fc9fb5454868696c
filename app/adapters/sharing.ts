import { copyFile, mkdir } from "@dr.pogodin/react-native-fs"
import Share from "react-native-share"
import type { Sharing } from "services/ports/Sharing"
import { createTemporaryPath } from "./fileSystem"

export const sharing: Sharing = {
  async shareFile({ uri, fileName, mediaType }) {
    // The recipient sees the name on disk, and the library's Android
    // FileProvider serves only the temporary directory.
    const directory = createTemporaryPath()
    const safeName = fileName.replaceAll("/", "-")
    await mkdir(directory)
    await copyFile(decodeURI(uri), `${directory}/${safeName}`)

    await Share.open({
      url: `file://${directory}/${encodeURIComponent(safeName)}`,
      type: mediaType,
      failOnCancel: false,
    })
  },
}
