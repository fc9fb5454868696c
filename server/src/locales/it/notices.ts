import type { Translation } from "../types"

export const notices: Translation<"notices"> = {}
