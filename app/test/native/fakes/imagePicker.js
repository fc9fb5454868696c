import { randomUUID } from "node:crypto"
import {
  addFile,
  ExternalDirectoryPath,
  TemporaryDirectoryPath,
} from "./fileSystem"
import { createNativeError, isIos, phone } from "./phone"

const OUTPUT_DIRECTORY = isIos
  ? `${TemporaryDirectoryPath}react-native-image-crop-picker`
  : `${ExternalDirectoryPath}/Pictures`

/** Not in the library: writes a JPEG whose size is proportional to `quality`. */
export function encodeJpeg(
  directory,
  { width, height, bytesPerPixel },
  quality
) {
  const path = `${directory}/${randomUUID()}.jpg`
  const size = Math.round(width * height * bytesPerPixel * quality)
  addFile(path, size)
  Object.assign(phone.files.get(path), { bytesPerPixel })
  return { path, size, width, height }
}

function compressPhoto(photo, options) {
  const scale = Math.min(
    1,
    options.compressImageMaxWidth / photo.width,
    options.compressImageMaxHeight / photo.height
  )
  const [width, height] = [photo.width, photo.height].map((edge) =>
    isIos ? edge * scale : Math.trunc(edge * scale)
  )
  const image = encodeJpeg(
    OUTPUT_DIRECTORY,
    { ...photo, width, height },
    options.compressImageQuality
  )
  return { ...image, path: isIos ? image.path : `file://${image.path}` }
}

/** Ignores `maxFiles`, as the document picker of older Android versions does. */
async function pickImages(options) {
  if (phone.pickerErrorCode) throw createNativeError(phone.pickerErrorCode)
  if (phone.selectedPhotos.length === 0) {
    throw createNativeError("E_PICKER_CANCELLED")
  }
  return options.multiple
    ? phone.selectedPhotos.map((photo) => compressPhoto(photo, options))
    : compressPhoto(phone.selectedPhotos[0], options)
}

export default { openCamera: pickImages, openPicker: pickImages }
