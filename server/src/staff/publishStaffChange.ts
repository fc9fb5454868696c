import type { Transaction } from "../db/database"

export function publishStaffChange(tx: Transaction): void {
  tx.publish({
    kind: "frame",
    audience: { kind: "staff" },
    frame: { type: "staff:changed" },
  })
}
