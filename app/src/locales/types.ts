import type { en } from "./en"

export type Resources = typeof en

/** The keys of an English namespace, which every other language must match exactly. */
export type Translation<Namespace extends keyof Resources> =
  Resources[Namespace]
