import { fileURLToPath } from "node:url"
import { LIMITS } from "@fusewell/contract"
import { photoPicker } from "../../../adapters/photoPicker"
import { phone } from "../fakes/phone"

const PHOTO = { width: 4000, height: 3000, bytesPerPixel: 0.4 }

function getFileSize(uri) {
  return phone.files.get(fileURLToPath(uri)).size
}

test.each(["camera", "photoLibrary"])(
  "scales a photo from %s to 1600 px",
  async (source) => {
    phone.selectedPhotos = [PHOTO]

    expect(await photoPicker.pickPhotos(source, 1)).toEqual({
      kind: "picked",
      photos: [
        {
          uri: expect.stringMatching(/^file:\/\/\/\w/),
          width: 1600,
          height: 1200,
        },
      ],
    })
  }
)

test("reports whole pixel dimensions", async () => {
  phone.selectedPhotos = [{ ...PHOTO, width: 3000, height: 1000 }]

  const { photos } = await photoPicker.pickPhotos("camera", 1)

  expect(photos[0]).toMatchObject({ width: 1600, height: 533 })
})

test("returns at most maxCount photos", async () => {
  phone.selectedPhotos = Array(4).fill(PHOTO)

  const { photos } = await photoPicker.pickPhotos("photoLibrary", 2)

  expect(photos).toHaveLength(2)
})

test.each([1.3, 2.5, 4])(
  "recompresses a photo of %s bytes a pixel to the byte limit",
  async (bytesPerPixel) => {
    phone.selectedPhotos = [{ ...PHOTO, bytesPerPixel }]

    const { photos } = await photoPicker.pickPhotos("camera", 1)

    expect(getFileSize(photos[0].uri)).toBeLessThanOrEqual(LIMITS.maxPhotoBytes)
  }
)

test("rejects a photo that exceeds the byte limit at every quality", async () => {
  phone.selectedPhotos = [{ ...PHOTO, bytesPerPixel: 100 }]

  await expect(photoPicker.pickPhotos("camera", 1)).rejects.toThrow(
    "at every quality"
  )
})

test("reports a dismissed picker as cancelled", async () => {
  phone.selectedPhotos = []

  expect(await photoPicker.pickPhotos("photoLibrary", 5)).toEqual({
    kind: "cancelled",
  })
})

test("reports a refused permission prompt as denied", async () => {
  phone.promptAnswer = "blocked"

  expect(await photoPicker.pickPhotos("camera", 1)).toEqual({ kind: "denied" })
})

test.each(["E_NO_CAMERA_PERMISSION", "E_NO_LIBRARY_PERMISSION"])(
  "reports %s as denied",
  async (code) => {
    phone.pickerErrorCode = code

    expect(await photoPicker.pickPhotos("camera", 1)).toEqual({
      kind: "denied",
    })
  }
)

test("rejects when a photo cannot be read", async () => {
  phone.pickerErrorCode = "E_NO_IMAGE_DATA_FOUND"

  await expect(photoPicker.pickPhotos("photoLibrary", 5)).rejects.toThrow(
    "E_NO_IMAGE_DATA_FOUND"
  )
})
