import {
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from "pino"

/** Drops the error's message, since drivers and gateways quote users' values in it. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error }
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    constraint: "constraint" in error ? error.constraint : undefined,
    frames: error.stack?.replace(error.message, "").match(/(?<=^ +at ).+/gm),
  }
}

export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination)
}
