import { auth } from "./auth"
import { documents } from "./documents"
import { notices } from "./notices"

export const it = { auth, documents, notices }
