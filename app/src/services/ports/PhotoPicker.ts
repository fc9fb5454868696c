export type PhotoSource = "camera" | "photoLibrary"

/** A temporary JPEG within `LIMITS.maxPhotoEdgePx` and `LIMITS.maxPhotoBytes`. */
export interface PickedPhoto {
  uri: string
  width: number
  height: number
}

export type PickResult =
  | { kind: "picked"; photos: PickedPhoto[] }
  | { kind: "cancelled" }
  | { kind: "denied" }

export interface PhotoPicker {
  /** Requests the permission that `source` needs. Rejects when a photo cannot be read. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickResult>
}
