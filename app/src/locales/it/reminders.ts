import type { Translation } from "../types"

export const reminders: Translation<"reminders"> = {}
