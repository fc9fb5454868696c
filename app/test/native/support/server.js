import { fork } from "node:child_process"
import { randomUUID } from "node:crypto"
import { once } from "node:events"
import path from "node:path"
import { OWNER } from "../../../../dev/demo/staff"

/** Filled by `startServer`. */
export const server = {}

/** Starts the real server on loopback, with the demo firm in a temporary database. */
export async function startServer() {
  const child = fork(path.join(__dirname, "serverProcess.mjs"), {
    execArgv: ["--import", "tsx"],
    serialization: "advanced",
  })
  const exit = once(child, "exit")
  const pendingCalls = new Map()

  child.on("message", ({ id, result, error }) => {
    const { resolve, reject } = pendingCalls.get(id)
    pendingCalls.delete(id)
    if (error) reject(error)
    else resolve(result)
  })
  child.on("exit", (code) => {
    for (const { reject } of pendingCalls.values()) {
      reject(new Error(`The server process exited with code ${code}.`))
    }
  })

  function waitForReply(id) {
    return new Promise((resolve, reject) =>
      pendingCalls.set(id, { resolve, reject })
    )
  }

  function callProcedure(name, ...args) {
    const id = randomUUID()
    child.send({ id, name, args })
    return waitForReply(id)
  }

  server.stop = async () => {
    child.disconnect()
    await exit
  }
  const url = await waitForReply("url")
  await callProcedure("seedDemoData")

  Object.assign(server, {
    url,
    photoBytes: await callProcedure("renderPhoto"),
    getTime: () => callProcedure("getTime"),
    findLatestCode: (user) => callProcedure("findLatestCode", user.phone),
    createTokens: (user) => callProcedure("createTokens", user.phone),
    /** Calls a route of the contract as `user`, from another device. */
    callRoute: (user, name, input) =>
      callProcedure("callRoute", user.phone, name, input),
  })
}

export async function fetchRequest(searchText) {
  const { items } = await server.callRoute(OWNER, "listRequests", {
    query: { status: "all", q: searchText },
  })
  return server.callRoute(OWNER, "getRequest", { params: { id: items[0].id } })
}
