import type { Translation } from "../types"

export const profile: Translation<"profile"> = {}
