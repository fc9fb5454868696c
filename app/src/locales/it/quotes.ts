import type { Translation } from "../types"

export const quotes: Translation<"quotes"> = {}
