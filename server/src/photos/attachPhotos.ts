import type { Photo } from "@fusewell/contract"
import type { Transaction } from "../db/database"
import { ApiError } from "../http/ApiError"
import { updatePhotoOwner, type PhotoOwner } from "./queries"

/** Attaches all of `photoIds` to a request or work report, or throws `photo_not_found`. */
export async function attachPhotos(
  tx: Transaction,
  uploaderId: string,
  photoIds: string[],
  owner: PhotoOwner
): Promise<Photo[]> {
  if (photoIds.length === 0) return []
  const photos = await updatePhotoOwner(tx, uploaderId, photoIds, owner)
  if (photos.length < photoIds.length) {
    throw new ApiError(
      "photo_not_found",
      "photoIds has an id that is not an unattached photo of the caller"
    )
  }
  return photos
}
