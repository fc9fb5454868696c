import type { ParsedRouteInput } from "@fusewell/contract"
import { getCustomerScope } from "../auth/customerScope"
import type { UserContext } from "../context"
import { requireRecord } from "../http/ApiError"
import type { FileReply } from "../http/handlers"
import { readPhotoFile } from "./photoFiles"
import { selectVisiblePhoto } from "./queries"

export async function getPhoto(
  { db, actor, photoDirectory }: UserContext,
  { params, query }: ParsedRouteInput<"getPhoto">
): Promise<FileReply> {
  const { storageKey } = requireRecord(
    await selectVisiblePhoto(db, params.id, getCustomerScope(actor)),
    "Photo"
  )
  return {
    content: await readPhotoFile(photoDirectory, storageKey, query.size),
  }
}
