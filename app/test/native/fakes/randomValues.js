import { randomFillSync } from "node:crypto"

globalThis.crypto = { getRandomValues: (bytes) => randomFillSync(bytes) }
