import type { Photo } from "@fusewell/contract"
import type { Queryable, Transaction } from "../db/database"

/** The record that shows a photo, and the customer whose deletion removes it. */
export type PhotoOwner = { customerId: string } & (
  | { requestId: string; appointmentId?: undefined }
  | { appointmentId: string; requestId?: undefined }
)

const PHOTO_COLUMNS = `photos.id, photos.storage_key AS "storageKey", photos.width, photos.height, photos.bytes`

const IS_UNATTACHED = `request_id IS NULL AND appointment_id IS NULL
  AND NOT EXISTS (SELECT FROM messages WHERE messages.photo_id = photos.id)`

/** An SQL expression for the `Photo[]` that match `condition`, such as `photos.request_id = requests.id`. */
export function buildPhotoListSql(condition: string): string {
  return `array_to_json(ARRAY(
    SELECT (SELECT photo FROM (SELECT ${PHOTO_COLUMNS}) photo)
    FROM photos WHERE ${condition} ORDER BY photos.position
  ))`
}

/** Resolves with false when the uploader's account was deleted meanwhile. */
export async function insertPhoto(
  db: Queryable,
  photo: Photo,
  uploaderId: string,
  createdAt: Date
): Promise<boolean> {
  const rows = await db.query(
    `INSERT INTO photos (id, uploader_id, storage_key, width, height, bytes, created_at)
     SELECT $1, id, $3, $4, $5, $6, $7 FROM users WHERE id = $2 AND deleted_at IS NULL FOR KEY SHARE
     RETURNING id`,
    [
      photo.id,
      uploaderId,
      photo.storageKey,
      photo.width,
      photo.height,
      photo.bytes,
      createdAt,
    ]
  )
  return rows.length > 0
}

/** Resolves with false when the photo was deleted meanwhile. */
export async function updatePhotoClientId(
  db: Queryable,
  photoId: string,
  clientId: string | undefined
): Promise<boolean> {
  const rows = await db.query(
    "UPDATE photos SET client_id = $2 WHERE id = $1 RETURNING id",
    [photoId, clientId]
  )
  return rows.length > 0
}

export async function selectPhotoByClientId(
  db: Queryable,
  uploaderId: string,
  clientId: string | undefined
) {
  if (!clientId) return undefined
  return db.queryOptional<Photo>(
    `SELECT ${PHOTO_COLUMNS} FROM photos WHERE uploader_id = $1 AND client_id = $2`,
    [uploaderId, clientId]
  )
}

export function selectVisiblePhoto(
  db: Queryable,
  photoId: string,
  customerScope: string | null
) {
  return db.queryOptional<Photo>(
    `SELECT ${PHOTO_COLUMNS} FROM photos
     WHERE id = $1 AND ($2::uuid IS NULL OR $2 IN (uploader_id, customer_id))`,
    [photoId, customerScope]
  )
}

export async function countRequestPhotos(
  db: Queryable,
  requestId: string
): Promise<number> {
  const { count } = await db.queryOne<{ count: number }>(
    "SELECT count(*) FROM photos WHERE request_id = $1",
    [requestId]
  )
  return count
}

/** Resolves with those of `photoIds` that `uploaderId` uploaded and had not attached, in order. */
export function updatePhotoOwner(
  tx: Transaction,
  uploaderId: string,
  photoIds: string[],
  owner: PhotoOwner
) {
  return tx.query<Photo>(
    `WITH attached AS (
       UPDATE photos SET customer_id = $3, request_id = $4, appointment_id = $5,
         position = array_position($2::uuid[], id) - 1 + (SELECT count(*) FROM photos WHERE request_id = $4)
       WHERE id = ANY($2) AND uploader_id = $1 AND customer_id IS NULL
       RETURNING *
     )
     SELECT ${PHOTO_COLUMNS} FROM attached photos ORDER BY position`,
    [
      uploaderId,
      photoIds,
      owner.customerId,
      owner.requestId,
      owner.appointmentId,
    ]
  )
}

/** Resolves with undefined unless the thread is in `customerScope` and takes messages. */
export function updatePhotoThread(
  tx: Transaction,
  photoId: string,
  threadId: string,
  customerScope: string | null
) {
  return tx.queryOptional<{ id: string }>(
    `UPDATE photos SET thread_id = thread.id, customer_id = thread.customer_id
     FROM (
       SELECT id, customer_id FROM threads
       WHERE id = $2 AND ($3::uuid IS NULL OR customer_id = $3) AND NOT is_erased FOR SHARE
     ) thread
     WHERE photos.id = $1 RETURNING thread.id`,
    [photoId, threadId, customerScope]
  )
}

export async function deletePhoto(
  db: Queryable,
  photoId: string
): Promise<void> {
  await db.query("DELETE FROM photos WHERE id = $1", [photoId])
}

/** Deletes the photos that no request, work report or message shows, and resolves with their storage keys. */
export async function deleteUnattachedPhotos(
  tx: Transaction,
  createdBefore: Date
): Promise<string[]> {
  const candidates = await tx.query<Pick<Photo, "id">>(
    `SELECT id FROM photos WHERE created_at <= $1 AND ${IS_UNATTACHED} FOR UPDATE SKIP LOCKED`,
    [createdBefore]
  )
  // The second statement's snapshot includes a message that committed just before the lock.
  const rows = await tx.query<Pick<Photo, "storageKey">>(
    `DELETE FROM photos WHERE id = ANY($1) AND ${IS_UNATTACHED} RETURNING storage_key AS "storageKey"`,
    [candidates.map(({ id }) => id)]
  )
  return rows.map(({ storageKey }) => storageKey)
}
