import { renderPicture } from "../../dev/demo/pictures"

/** Resolves with a JPEG for `phone.pickPhotos`. `name` is one of the demo pictures. */
export async function createPhotoFile(name = "airConditioner") {
  return {
    name: `${name}.jpg`,
    mimeType: "image/jpeg",
    buffer: await renderPicture(name),
  }
}
