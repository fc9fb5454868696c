import type { Translation } from "../types"

export const booking: Translation<"booking"> = {}
