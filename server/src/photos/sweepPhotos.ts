import { subHours } from "date-fns/subHours"
import type { ServerContext } from "../context"
import { enqueueJob } from "../jobs/queries"
import { deleteUnattachedPhotos } from "./queries"

const UNATTACHED_LIFETIME_HOURS = 24

/** Also collects the files of interrupted uploads, since an upload inserts its row first. */
export async function sweepPhotos({ db, clock }: ServerContext): Promise<void> {
  const createdBefore = subHours(clock.now(), UNATTACHED_LIFETIME_HOURS)
  await db.runTransaction(async (tx) => {
    const storageKeys = await deleteUnattachedPhotos(tx, createdBefore)
    if (storageKeys.length > 0) {
      await enqueueJob(tx, "removePhotoFiles", { storageKeys })
    }
  })
}
