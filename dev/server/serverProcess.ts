import { execFile, spawn } from "node:child_process"
import { randomBytes } from "node:crypto"
import { once } from "node:events"
import { rm } from "node:fs/promises"
import path from "node:path"
import { createInterface } from "node:readline"
import { promisify } from "node:util"
import { LIFTED_LIMITS } from "./liftedLimits"

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, "../../server")

export type ServerSettings = Record<string, string>

/** `LIFTED_LIMITS` as the production server's settings. */
export const LIFTED_LIMIT_SETTINGS: ServerSettings = Object.fromEntries(
  Object.entries(LIFTED_LIMITS).map(([name, value]) => [
    name.replace(/[A-Z]/g, "_$&").toUpperCase(),
    String(value),
  ])
)

export interface ServerBuild {
  entryPath: string
  remove(): Promise<void>
}

export interface ServerProcess {
  url: string
  pid: number
  /** Every line of stdout and stderr so far. */
  outputLines: string[]
  /** Sends `signal`, and resolves with the exit code, or null when the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>
}

/** Runs the production build under a name of its own, so that parallel runs never share a file. */
export async function buildServer(): Promise<ServerBuild> {
  const entryPath = path.join(
    SERVER_DIRECTORY,
    ".cache",
    `main-${randomBytes(6).toString("hex")}.js`
  )
  await promisify(execFile)(process.execPath, [
    path.join(SERVER_DIRECTORY, "scripts/build.js"),
    `--outfile=${entryPath}`,
  ])
  return {
    entryPath,
    async remove() {
      await Promise.all([rm(entryPath), rm(`${entryPath}.map`)])
    },
  }
}

/**
 * Runs `build` as `npm start` does, on loopback and by default on a free port. It waits for
 * the "server listening" log line, so `settings.LOG_LEVEL` must be info or debug.
 * Rejects with the process's output when it exits before that.
 */
export async function startServerProcess(
  build: Pick<ServerBuild, "entryPath">,
  settings: ServerSettings
): Promise<ServerProcess> {
  const postgresVariables = Object.entries(process.env).filter(([name]) =>
    /^(PG|HOME$|USER$)/.test(name)
  )
  const child = spawn(
    process.execPath,
    ["--enable-source-maps", "--max-old-space-size=1024", build.entryPath],
    {
      env: {
        ...Object.fromEntries(postgresVariables),
        HOST: "127.0.0.1",
        PORT: "0",
        ...settings,
      },
      stdio: ["ignore", "pipe", "pipe"],
    }
  )
  const exitCode = once(child, "close").then(() => child.exitCode)
  const outputLines: string[] = []

  const { protocol, host, port, pid } = await new Promise<{
    protocol: string
    host: string
    port: number
    pid: number
  }>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", (line) => {
        outputLines.push(line)
        if (line.includes('"msg":"server listening"')) resolve(JSON.parse(line))
      })
    }
    exitCode.then(
      (code) =>
        reject(
          new Error(
            `The server exited with code ${code}:\n${outputLines.join("\n")}`
          )
        ),
      reject
    )
  })

  return {
    url: `${protocol}://${host}:${port}`,
    pid,
    outputLines,
    stop(signal = "SIGTERM") {
      child.kill(signal)
      return exitCode
    },
  }
}
