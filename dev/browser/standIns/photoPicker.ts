import { LIMITS } from "@fusewell/contract"
import type { Permissions } from "services/ports/Permissions"
import type {
  PhotoPicker,
  PhotoSource,
  PickedPhoto,
} from "services/ports/PhotoPicker"

const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2]

function chooseFiles(source: PhotoSource, maxCount: number): Promise<File[]> {
  const input = document.createElement("input")
  input.type = "file"
  input.accept = "image/*"
  input.hidden = true
  input.multiple = source === "photoLibrary" && maxCount > 1
  if (source === "camera") input.capture = "environment"
  document.body.append(input)

  return new Promise<File[]>((resolve) => {
    input.addEventListener("change", () =>
      resolve([...(input.files ?? [])].slice(0, maxCount))
    )
    input.addEventListener("cancel", () => resolve([]))
    input.click()
  }).finally(() => input.remove())
}

async function compressPhoto(file: File): Promise<PickedPhoto> {
  const bitmap = await createImageBitmap(file)
  const scale = Math.min(
    1,
    LIMITS.maxPhotoEdgePx / Math.max(bitmap.width, bitmap.height)
  )
  const width = Math.max(1, Math.round(bitmap.width * scale))
  const height = Math.max(1, Math.round(bitmap.height * scale))

  const canvas = new OffscreenCanvas(width, height)
  const context = canvas.getContext("2d")
  if (!context) throw new Error("OffscreenCanvas has no 2d context")
  // JPEG has no alpha channel, and transparent pixels would turn black.
  context.fillStyle = "white"
  context.fillRect(0, 0, width, height)
  context.drawImage(bitmap, 0, 0, width, height)
  bitmap.close()

  for (const quality of JPEG_QUALITIES) {
    const blob = await canvas.convertToBlob({ type: "image/jpeg", quality })
    if (blob.size <= LIMITS.maxPhotoBytes) {
      return { uri: URL.createObjectURL(blob), width, height }
    }
  }
  throw new Error(
    `${file.name} does not compress to ${LIMITS.maxPhotoBytes} bytes`
  )
}

export function createPhotoPicker(permissions: Permissions): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      const status = await permissions.requestPermission(source)
      if (status === "denied") return { kind: "denied" }

      const files = await chooseFiles(source, maxCount)
      if (files.length === 0) return { kind: "cancelled" }
      return {
        kind: "picked",
        photos: await Promise.all(files.map(compressPhoto)),
      }
    },
  }
}
