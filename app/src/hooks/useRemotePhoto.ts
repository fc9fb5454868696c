import type { PhotoSize } from "@fusewell/contract"
import { useEffect, useState } from "react"
import { useAppSelector } from "./useAppStore"
import { useEngine } from "./useEngine"

/** Returns the local URI of a server photo: undefined while it loads, null after a failure. */
export function useRemotePhoto(
  photoId: string,
  size: PhotoSize
): string | null | undefined {
  const { photoCache } = useEngine()
  const isConnected = useAppSelector((state) => state.device.isConnected)
  const [result, setResult] = useState<{ key: string; uri: string | null }>()
  const key = `${photoId}:${size}`

  // Depends on isConnected, so that a reconnect repeats a failed download.
  useEffect(() => {
    let isCurrent = true
    void photoCache
      .loadPhoto(photoId, size)
      .catch(() => null)
      .then((uri) => isCurrent && setResult({ key, uri }))
    return () => {
      isCurrent = false
    }
  }, [photoCache, photoId, size, key, isConnected])

  const loadedUri = result?.key === key ? result.uri : undefined
  return (
    loadedUri ??
    photoCache.peekPhoto(photoId, size) ??
    photoCache.peekPhoto(photoId, "thumbnail") ??
    loadedUri
  )
}
