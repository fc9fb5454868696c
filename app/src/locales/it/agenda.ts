import type { Translation } from "../types"

export const agenda: Translation<"agenda"> = {}
