import type { ServerLimits } from "@fusewell/server"

const UNREACHABLE_COUNT = 1_000_000_000

/** Demo data, tests and benchmarks sign in and write far more often than people do. */
export const LIFTED_LIMITS = {
  writesPerMinute: UNREACHABLE_COUNT,
  uploadsPerHour: UNREACHABLE_COUNT,
  framesPerSecond: UNREACHABLE_COUNT,
  codesPerRecipientPerDay: UNREACHABLE_COUNT,
  codesPerNetworkPerHour: UNREACHABLE_COUNT,
  foreignCodesPerDay: UNREACHABLE_COUNT,
} satisfies Partial<ServerLimits>
