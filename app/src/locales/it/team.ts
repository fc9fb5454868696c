import type { Translation } from "../types"

export const team: Translation<"team"> = {}
