export const DEFAULT_LIMITS = {
  maxJsonBodyBytes: 128 * 1024,
  /** Per user. An import that sends calls back to back stays below it. */
  writesPerMinute: 120_000,
  /** Per user. It bounds how fast one account can fill the disk. */
  uploadsPerHour: 1000,
  maxFrameBytes: 32 * 1024,
  /** Per user. */
  framesPerSecond: 2000,
  /** Frames of one socket that wait for their turn. */
  maxQueuedFrames: 500,
  /** Bytes that a slow reader may leave unread before its socket is dropped. */
  maxSocketBufferBytes: 1024 * 1024,
  maxSocketsPerUser: 100,
  socketPingIntervalMs: 30_000,
  /** How often each process looks for stalled jobs, due notices and expired next steps. */
  jobPollIntervalMs: 5000,
  /** A job that stays locked for this long is taken to have lost its worker. */
  jobLockTimeoutMs: 45_000,
  /** One-time codes for one phone number, or for one account's e-mail addresses. */
  codesPerRecipientPerDay: 20,
  /** Sign-in codes requested from one IPv4 address or IPv6 /64 network. */
  codesPerNetworkPerHour: 200,
  /** Sign-in texts to all numbers outside the firm's country, taken together. */
  foreignCodesPerDay: 100,
}

export type ServerLimits = typeof DEFAULT_LIMITS
