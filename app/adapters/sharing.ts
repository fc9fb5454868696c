import { copyFile, mkdir } from "@dr.pogodin/react-native-fs"
import Share from "react-native-share"
import type { Sharing } from "services/ports/Sharing"
import { createTemporaryPath } from "./fileSystem"

export const sharing: Sharing = {
  async shareFile({ uri, fileName, mediaType }) {
    // The recipient sees the name on disk, and the library's Android
    // FileProvider serves only the temporary directory.
    const directory = createTemporaryPath()
    await mkdir(directory)
    await copyFile(uri, `${directory}/${fileName}`)

    await Share.open({
      url: `file://${directory}/${encodeURIComponent(fileName)}`,
      type: mediaType,
      failOnCancel: false,
    })
  },
}
