import type * as z from "zod"

/**
 * Validates settings or options. Throws an error with one line for each problem,
 * which names the entry and never quotes its value. An empty string counts as absent.
 */
export function parseNamedValues<Output>(
  schema: z.ZodType<Output>,
  values: Record<string, unknown>,
  namePrefix = ""
): Output {
  const entries = Object.entries(values).filter(([, value]) => value !== "")
  const result = schema.safeParse(Object.fromEntries(entries), {
    error: ({ input }) => (input === undefined ? "Required" : undefined),
  })
  if (result.success) return result.data

  const lines = result.error.issues.map(
    ({ path, message }) => `${namePrefix}${path.join(".")}: ${message}`
  )
  throw new Error([...new Set(lines)].join("\n"))
}

export function getErrorMessage(error: unknown): string {
  // A host with several addresses fails with one error for each, and no message of its own.
  if (error instanceof AggregateError) return getErrorMessage(error.errors[0])
  return error instanceof Error ? error.message : String(error)
}

/** Prefixes a failure of `operation` with the settings that the operator should check. */
export function attributeFailure<Result>(
  settingNames: string,
  operation: Promise<Result>
): Promise<Result> {
  return operation.catch((cause: unknown) => {
    throw new Error(`${settingNames}: ${getErrorMessage(cause)}`, { cause })
  })
}

/** Ends the process with the message of `error`, without a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(getErrorMessage(error))
  process.exit(1)
}
