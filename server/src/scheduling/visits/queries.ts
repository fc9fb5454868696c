import type { WorkReport } from "@fusewell/contract"
import type { Transaction } from "../../db/database"

export async function insertWorkReport(
  tx: Transaction,
  appointmentId: string,
  {
    workDone,
    parts,
    signature,
  }: Pick<WorkReport, "workDone" | "parts" | "signature">,
  createdAt: Date
): Promise<void> {
  await tx.query(
    `INSERT INTO work_reports (appointment_id, work_done, parts, signature, created_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [
      appointmentId,
      workDone,
      parts,
      signature && JSON.stringify(signature),
      createdAt,
    ]
  )
}
