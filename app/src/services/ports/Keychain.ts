import type { TokenPair } from "@fusewell/contract"

export interface Keychain {
  readTokens(): Promise<TokenPair | null>
  writeTokens(tokens: TokenPair): Promise<void>
  clearTokens(): Promise<void>
}
