import { LIMITS } from "@fusewell/contract"
import ImageEditor from "@react-native-community/image-editor"
import ImagePicker, { type Image } from "react-native-image-crop-picker"
import type {
  PhotoPicker,
  PhotoSource,
  PickedPhoto,
} from "services/ports/PhotoPicker"
import { removePath } from "./fileSystem"
import { permissions } from "./permissions"

const PICKER_OPTIONS = {
  mediaType: "photo",
  compressImageMaxWidth: LIMITS.maxPhotoEdgePx,
  compressImageMaxHeight: LIMITS.maxPhotoEdgePx,
  compressImageQuality: 0.7,
  forceJpg: true,
} as const

const RECOMPRESSION_QUALITIES = [0.5, 0.3, 0.1]

async function openSource(source: PhotoSource, maxCount: number) {
  if (source === "camera") return [await ImagePicker.openCamera(PICKER_OPTIONS)]
  if (maxCount === 1) return [await ImagePicker.openPicker(PICKER_OPTIONS)]

  const images = await ImagePicker.openPicker({
    ...PICKER_OPTIONS,
    multiple: true,
    maxFiles: maxCount,
  })
  // The document picker of older Android versions ignores maxFiles.
  return images.slice(0, maxCount)
}

/** The picker bounds the dimensions, but not the byte size. */
async function fitByteLimit(image: Image): Promise<PickedPhoto> {
  // iOS reports fractional dimensions after a resize.
  const size = {
    width: Math.round(image.width),
    height: Math.round(image.height),
  }
  // iOS reports a bare path, and Android a file URI.
  const uri = `file://${image.path.replace(/^file:\/\//, "")}`
  if (image.size <= LIMITS.maxPhotoBytes) return { uri, ...size }

  for (const quality of RECOMPRESSION_QUALITIES) {
    const copy = await ImageEditor.cropImage(uri, {
      offset: { x: 0, y: 0 },
      size,
      quality,
      format: "jpeg",
    })
    if (copy.size <= LIMITS.maxPhotoBytes) return { uri: copy.uri, ...size }
    await removePath(copy.path)
  }
  throw new Error(
    `The photo exceeds ${LIMITS.maxPhotoBytes} bytes at every quality.`
  )
}

function getErrorCode(error: unknown) {
  return error instanceof Error && "code" in error ? error.code : undefined
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const status = await permissions.requestPermission(source)
    if (status === "denied") return { kind: "denied" }

    try {
      const images = await openSource(source, maxCount)
      const photos = await Promise.all(images.map(fitByteLimit))
      return { kind: "picked", photos }
    } catch (error) {
      switch (getErrorCode(error)) {
        case "E_PICKER_CANCELLED":
          return { kind: "cancelled" }
        case "E_NO_CAMERA_PERMISSION":
        case "E_NO_LIBRARY_PERMISSION":
          return { kind: "denied" }
        default:
          throw error
      }
    }
  },
}
