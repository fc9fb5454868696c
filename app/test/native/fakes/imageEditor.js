import { fileURLToPath } from "node:url"
import { CachesDirectoryPath } from "./fileSystem"
import { encodeJpeg } from "./imagePicker"
import { phone } from "./phone"

export default {
  /** Rejects a bare path: the library reads `uri` as a URL. */
  async cropImage(uri, { size, quality }) {
    const { bytesPerPixel } = phone.files.get(fileURLToPath(uri))
    const image = encodeJpeg(
      CachesDirectoryPath,
      { ...size, bytesPerPixel },
      quality
    )
    return { ...image, uri: `file://${image.path}` }
  },
}
