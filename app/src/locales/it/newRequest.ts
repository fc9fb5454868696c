import type { Translation } from "../types"

export const newRequest: Translation<"newRequest"> = {}
