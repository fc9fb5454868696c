import type { Translation } from "../types"

export const chat: Translation<"chat"> = {}
