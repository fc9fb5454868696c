import { auth } from "./auth"
import { documents } from "./documents"
import { notices } from "./notices"
import { workReport } from "./workReport"

export const it = { auth, documents, notices, workReport }
