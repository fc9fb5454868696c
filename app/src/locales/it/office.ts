import type { Translation } from "../types"

export const office: Translation<"office"> = {}
