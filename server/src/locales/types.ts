import type { en } from "./en"

export type Namespace = keyof typeof en

/** Typing a translation with this makes a missing or stray key a compile error. */
export type Translation<Name extends Namespace> = (typeof en)[Name]
