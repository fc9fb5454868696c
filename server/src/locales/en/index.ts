import { auth } from "./auth"
import { documents } from "./documents"
import { notices } from "./notices"

export const en = { auth, documents, notices }
