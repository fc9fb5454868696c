import type { PhotoSize } from "@fusewell/contract"
import { useRemotePhoto } from "hooks/useRemotePhoto"
import { PhotoFrame, type PhotoFrameProps } from "./PhotoFrame"

interface RemotePhotoProps extends PhotoFrameProps {
  photoId: string
  size?: PhotoSize
}

export function RemotePhoto({
  photoId,
  size = "thumbnail",
  ...frameProps
}: RemotePhotoProps) {
  return <PhotoFrame uri={useRemotePhoto(photoId, size)} {...frameProps} />
}
