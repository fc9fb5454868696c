import { randomUUID } from "node:crypto"
import { LIMITS, type ParsedRouteInput, type Photo } from "@fusewell/contract"
import { getCustomerScope } from "../auth/customerScope"
import type { UserContext } from "../context"
import type { Transaction } from "../db/database"
import { isConstraintViolation } from "../db/errors"
import { ApiError, requireRecord } from "../http/ApiError"
import {
  assertRequestOpen,
  lockRequest,
} from "../requests/lifecycle/lockRequest"
import { refreshRequest } from "../requests/lifecycle/recordRequestChange"
import { attachPhotos } from "./attachPhotos"
import { normalizeImage } from "./normalizeImage"
import {
  createStorageKey,
  removePhotoFiles,
  writePhotoFiles,
} from "./photoFiles"
import {
  countRequestPhotos,
  deletePhoto,
  insertPhoto,
  selectPhotoByClientId,
  updatePhotoClientId,
  updatePhotoThread,
} from "./queries"

type UploadFields = ParsedRouteInput<"uploadPhoto">["body"]

function createDeletedUploaderError() {
  return new ApiError("unauthenticated", "The uploader's account was deleted")
}

async function discardPhoto(context: UserContext, photo: Photo) {
  await removePhotoFiles(context, { storageKeys: [photo.storageKey] })
  await deletePhoto(context.db, photo.id)
}

/** The row precedes the files, so that after a crash the sweep and account deletion still find them. */
async function storePhoto(context: UserContext, file: Buffer): Promise<Photo> {
  const { db, actor, now, photoDirectory } = context
  const { contents, width, height } = await normalizeImage(file)
  const id = randomUUID()
  const photo = {
    id,
    storageKey: createStorageKey(id),
    width,
    height,
    bytes: contents.full.length,
  }

  if (!(await insertPhoto(db, photo, actor.id, now))) {
    throw createDeletedUploaderError()
  }
  try {
    await writePhotoFiles(photoDirectory, photo.storageKey, contents)
  } catch (error) {
    await discardPhoto(context, photo)
    throw error
  }
  return photo
}

async function attachToRequest(
  { actor, now }: UserContext,
  tx: Transaction,
  photoId: string,
  requestId: string
) {
  const request = await lockRequest(tx, actor, requestId)
  assertRequestOpen(request)
  if ((await countRequestPhotos(tx, requestId)) >= LIMITS.maxPhotos) {
    throw new ApiError(
      "limit_reached",
      `A request has at most ${LIMITS.maxPhotos} photos`
    )
  }
  await attachPhotos(tx, actor.id, [photoId], {
    requestId,
    customerId: request.customerId,
  })
  await refreshRequest(tx, requestId, now)
}

/** `clientId` is recorded last, so that a repeat never returns a photo whose files are missing. */
function commitUpload(
  context: UserContext,
  photoId: string,
  { requestId, threadId, clientId }: UploadFields
) {
  return context.db.runTransaction(async (tx) => {
    if (threadId) {
      const customerScope = getCustomerScope(context.actor)
      requireRecord(
        await updatePhotoThread(tx, photoId, threadId, customerScope),
        "Thread"
      )
    } else if (requestId) {
      await attachToRequest(context, tx, photoId, requestId)
    }
    if (!(await updatePhotoClientId(tx, photoId, clientId))) {
      throw createDeletedUploaderError()
    }
  })
}

export async function uploadPhoto(
  context: UserContext,
  { body, file }: { body: UploadFields; file: Buffer }
): Promise<Photo> {
  const { db, actor } = context
  const earlierPhoto = await selectPhotoByClientId(db, actor.id, body.clientId)
  if (earlierPhoto) return earlierPhoto

  const photo = await storePhoto(context, file)
  try {
    await commitUpload(context, photo.id, body)
    return photo
  } catch (error) {
    // After a lost connection the commit may have succeeded, so the files must stay.
    const isRolledBack =
      error instanceof ApiError ||
      isConstraintViolation(error, "photos_client_id")
    if (!isRolledBack) throw error

    await discardPhoto(context, photo)
    const concurrentPhoto = await selectPhotoByClientId(
      db,
      actor.id,
      body.clientId
    )
    if (concurrentPhoto) return concurrentPhoto
    throw error
  }
}
