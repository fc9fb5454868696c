import type {
  CodeReceipt,
  RouteInput,
  SignInResult,
  TokenPair,
} from "@fusewell/contract"

/** Every method rejects with an `ApiError`. */
export interface AuthBackend {
  requestCode(body: RouteInput<"requestCode">["body"]): Promise<CodeReceipt>
  verifyCode(body: RouteInput<"verifyCode">["body"]): Promise<SignInResult>
  refreshSession(refreshToken: string): Promise<TokenPair>
  signOut(refreshToken: string): Promise<void>
}
