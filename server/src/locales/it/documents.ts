import type { Translation } from "../types"

export const documents: Translation<"documents"> = {}
