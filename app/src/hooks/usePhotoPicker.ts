import { useEffect, useState } from "react"
import { ApiError } from "services/api/ApiError"
import type { LocalPhoto } from "services/photos/localPhoto"
import type { PhotoSource } from "services/ports/PhotoPicker"
import { useAppSelector } from "./useAppStore"
import { useEngine } from "./useEngine"
import { useToast } from "./useToast"

export const PHOTO_SOURCES: PhotoSource[] = ["camera", "photoLibrary"]

/** Picks photos, keeps their files and starts their uploads. Chat passes its `threadId`. */
export function usePhotoPicker(threadId?: string) {
  const { services, attachments } = useEngine()
  const { showError } = useToast()
  const isForeground = useAppSelector((state) => state.device.isForeground)
  const [denials, setDenials] = useState({ camera: false, photoLibrary: false })

  function setDenied(source: PhotoSource, isDenied: boolean): void {
    setDenials((previous) =>
      previous[source] === isDenied
        ? previous
        : { ...previous, [source]: isDenied }
    )
  }

  // Runs again on foreground, since the user may be back from the settings.
  useEffect(() => {
    if (!isForeground) return
    for (const source of PHOTO_SOURCES) {
      void services.permissions.checkPermission(source).then((status) => {
        // Android reports a denied permission as undetermined.
        if (status !== "undetermined") setDenied(source, status === "denied")
      })
    }
  }, [services, isForeground])

  /** Resolves with no photos after a cancellation, a denial or a failure. */
  async function pickPhotos(
    source: PhotoSource,
    maxCount: number
  ): Promise<LocalPhoto[]> {
    try {
      const result = await services.photoPicker.pickPhotos(source, maxCount)
      setDenied(source, result.kind === "denied")
      if (result.kind !== "picked") return []
      const photos = await Promise.all(
        result.photos.map((photo) => attachments.importPhoto(photo, threadId))
      )
      // A failed upload stays attached, and the outbox repeats it.
      void Promise.allSettled(photos.map(attachments.uploadPhoto))
      return photos
    } catch (error) {
      showError(new ApiError({ code: "invalid_photo", message: String(error) }))
      return []
    }
  }

  return {
    pickPhotos,
    removePhoto: attachments.removePhoto,
    deniedSources: PHOTO_SOURCES.filter((source) => denials[source]),
  }
}
