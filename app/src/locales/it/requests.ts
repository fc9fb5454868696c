import type { Translation } from "../types"

export const requests: Translation<"requests"> = {}
