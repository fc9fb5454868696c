import { ApiError } from "services/api/ApiError"
import { callRoute } from "services/api/callRoute"
import type { EngineContext, SyncTrigger } from "services/engine/types"
import type { PickedPhoto } from "services/ports/PhotoPicker"
import { isMentionedInAccountRecords } from "services/storage/accountRecords"
import { uploadChanged, type Upload } from "store/uploadsSlice"
import { v4 as createUuid } from "uuid"
import type { PhotoCache } from "./createPhotoCache"
import {
  ATTACHMENT_DIRECTORY,
  getAttachmentPath,
  type LocalPhoto,
} from "./localPhoto"

/** Enough for the largest photo at about 100 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000

export type Attachments = ReturnType<typeof createAttachments>

/** Keeps picked photos until they are sent, and uploads each of them once. */
export function createAttachments(
  { services, store, http }: EngineContext,
  photoCache: PhotoCache
) {
  const { files, storage } = services
  const uploads = new Map<string, Promise<string>>()

  function reportUpload(id: string, status: Upload["status"], progress = 0) {
    store.dispatch(uploadChanged({ id, status, progress }))
  }

  function getPhotoUri(localPhotoId: string): Promise<string | null> {
    return files.getFileUri(getAttachmentPath(localPhotoId))
  }

  async function importPhoto(
    { uri, width, height }: PickedPhoto,
    threadId?: string
  ): Promise<LocalPhoto> {
    const id = createUuid()
    await files.importFile(uri, getAttachmentPath(id))
    return { id, width, height, threadId }
  }

  async function postPhoto({ id, threadId }: LocalPhoto): Promise<string> {
    reportUpload(id, "uploading")
    const form = new FormData()
    form.append("clientId", id)
    if (threadId) form.append("threadId", threadId)
    await files.appendToForm(form, getAttachmentPath(id)).catch((error) => {
      throw new ApiError({ code: "invalid_photo", message: String(error) })
    })

    const photo = await callRoute(
      http,
      "uploadPhoto",
      { body: {} },
      {
        data: form,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress({ progress }) {
          const { status } = store.getState().uploads[id] ?? {}
          if (status === "uploading") reportUpload(id, status, progress)
        },
      }
    )
    reportUpload(id, "uploaded", 1)
    return photo.id
  }

  /** Resolves with the server's photo id. Only a failed upload is repeated. */
  function uploadPhoto(photo: LocalPhoto): Promise<string> {
    const upload =
      uploads.get(photo.id) ??
      postPhoto(photo).catch((error: unknown) => {
        uploads.delete(photo.id)
        reportUpload(photo.id, "failed")
        throw error
      })
    uploads.set(photo.id, upload)
    return upload
  }

  /** Makes `uploadPhoto` upload again, for a photo that the server has swept. */
  function forgetUpload({ id }: LocalPhoto): void {
    uploads.delete(id)
  }

  function removePhoto(photo: LocalPhoto): Promise<void> {
    forgetUpload(photo)
    return files.removeFile(getAttachmentPath(photo.id))
  }

  /** Hands a delivered photo to the cache, so that its sender never downloads it. */
  async function moveToCache(photo: LocalPhoto): Promise<void> {
    const photoId = await uploads.get(photo.id)
    if (photoId) {
      await photoCache.adoptFile(photoId, getAttachmentPath(photo.id))
    }
    await removePhoto(photo)
  }

  /** Removes the files that no draft and no outbox item refers to. */
  async function removeUnusedFiles(): Promise<void> {
    for (const { path } of await files.listFiles(ATTACHMENT_DIRECTORY)) {
      const id = path.slice(ATTACHMENT_DIRECTORY.length + 1, -".jpg".length)
      if (!isMentionedInAccountRecords(storage, id)) {
        await files.removeFile(path)
      }
    }
  }

  async function sync(trigger: SyncTrigger): Promise<void> {
    if (trigger === "launch") await removeUnusedFiles()
  }

  return {
    importPhoto,
    getPhotoUri,
    uploadPhoto,
    forgetUpload,
    removePhoto,
    moveToCache,
    forgetCustomers: removeUnusedFiles,
    sync,
    stop: () => uploads.clear(),
  }
}
