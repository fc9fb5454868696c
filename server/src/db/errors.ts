import pg from "pg"

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources,
// object not in prerequisite state, operator intervention.
const TRANSIENT_SQL_STATE = /^(08|40|53|55|57)/
// SQLSTATE classes: data exception, integrity constraint violation, transaction rollback.
const REJECTION_SQL_STATE = /^(22|23|40)/
const DRIVER_CONNECTION_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered a connection error)/

export function isConstraintViolation(
  error: unknown,
  constraintName: string
): boolean {
  return (
    error instanceof pg.DatabaseError && error.constraint === constraintName
  )
}

/** True when PostgreSQL rolled a statement back because of its rows or their locks. */
export function isStatementRejection(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    REJECTION_SQL_STATE.test(error.code ?? "")
  )
}

/** True when a connection or a system call failed, so the outcome of a write is unknown. */
export function isConnectionError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return error.severity === "FATAL"
  if (error instanceof AggregateError) {
    return error.errors.every(isConnectionError)
  }
  return (
    error instanceof Error &&
    ("syscall" in error || DRIVER_CONNECTION_MESSAGE.test(error.message))
  )
}

/** True when `error` comes from an unavailable database, network or disk, so a retry may succeed. */
export function isTransientError(error: unknown): boolean {
  return (
    isConnectionError(error) ||
    (error instanceof pg.DatabaseError &&
      TRANSIENT_SQL_STATE.test(error.code ?? ""))
  )
}
