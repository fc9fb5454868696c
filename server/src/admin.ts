import { parseArgs } from "node:util"
import { commands } from "./admin/commands"
import { exitWithError } from "./commandLine"

const OPTION_COLUMN_WIDTH = 15

function formatUsage(): string {
  const sections = [...commands].map(([name, { summary, options }]) =>
    [
      `${name}: ${summary}`,
      ...Object.entries(options).map(
        ([option, description]) =>
          `  --${option.padEnd(OPTION_COLUMN_WIDTH)}${description}`
      ),
    ].join("\n")
  )
  return ["Usage: npm run admin -- <command> [options]", ...sections].join(
    "\n\n"
  )
}

async function runAdmin(
  commandName = "--help",
  ...args: string[]
): Promise<string> {
  if ([commandName, ...args].includes("--help")) return formatUsage()
  const command = commands.get(commandName)
  if (!command) {
    throw new Error(`Unknown command '${commandName}'\n\n${formatUsage()}`)
  }

  const options = Object.fromEntries(
    Object.keys(command.options).map((name) => [
      name,
      { type: "string" } as const,
    ])
  )
  return command.run(parseArgs({ args, options }).values)
}

console.log(await runAdmin(...process.argv.slice(2)).catch(exitWithError))
