import type { Language, Role } from "@fusewell/contract"
import type { Queryable } from "../db/database"

/** The signed-in user behind a call. */
export interface Actor {
  id: string
  sessionId: string
  role: Role
  isOwner: boolean
  fullName: string
  language: Language
}

/** Returns an actor for each of `sessionIds` that has not ended. `LIMIT 1` makes each an index lookup. */
export function selectActors(db: Queryable, sessionIds: string[]) {
  return db.query<Actor>(
    `SELECT actor.* FROM unnest($1::uuid[]) session_id, LATERAL (
       SELECT users.id, sessions.id AS "sessionId", users.role, users.is_owner AS "isOwner",
         users.full_name AS "fullName", users.language
       FROM sessions JOIN users ON users.id = sessions.user_id
       WHERE sessions.id = session_id AND sessions.end_reason IS NULL LIMIT 1
     ) actor`,
    [sessionIds]
  )
}
