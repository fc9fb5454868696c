import {
  routes,
  type Access,
  type RouteDefinition,
  type RouteName,
} from "@fusewell/contract"
import type { Express, Request, Response } from "express"
import type { Actor } from "../auth/queries"
import { createUserContext, type ServerContext } from "../context"
import { consumeQuota, createQuota } from "../quotas/quota"
import { createRateLimiter } from "../rateLimiter"
import { ApiError, createFieldError } from "./ApiError"
import { createJsonReader, createMultipartReader } from "./bodyReaders"
import type { FileReply, RouteHandlers } from "./handlers"
import { parseInput } from "./parseInput"

type UntypedHandler = (
  context: ServerContext,
  input: unknown
) => Promise<unknown>

const EXPRESS_METHODS = {
  GET: "get",
  POST: "post",
  PATCH: "patch",
  DELETE: "delete",
} as const

function hasAccess(actor: Actor, access: Access): boolean {
  if (access === "owner") return actor.isOwner
  return access === "user" || access === actor.role
}

function readBearerToken(request: Request): string {
  return /^Bearer +(.+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? ""
}

function sendResult(
  response: Response,
  route: RouteDefinition,
  result: unknown
) {
  if (route.fileType) {
    const { content, fileName } = result as FileReply
    if (fileName) response.attachment(fileName)
    response.type(route.fileType).send(content)
  } else if (route.response) {
    response.status(route.status ?? 200).json(result)
  } else {
    response.status(204).end()
  }
}

/** Serves the route table: access first, then validation, then the route's handler. */
export function bindRoutes(
  app: Express,
  context: ServerContext,
  handlers: RouteHandlers
): void {
  const readJson = createJsonReader(context.limits.maxJsonBodyBytes)
  const readMultipart = createMultipartReader()
  const countWrite = createRateLimiter(context, "writesPerMinute")

  async function authorizeCall(request: Request, route: RouteDefinition) {
    if (route.access === "public") return context
    const actor = await context.authenticator.authenticate(
      readBearerToken(request)
    )
    if (!hasAccess(actor, route.access)) {
      throw new ApiError(
        "forbidden",
        `This route requires ${route.access} access`
      )
    }
    if (route.method !== "GET") await countWrite(actor.id)
    if (route.isMultipart) {
      const quota = createQuota(context, "uploadsPerHour", actor.id)
      await consumeQuota(context.db, quota, context.clock.now())
    }
    return createUserContext(context, actor)
  }

  async function readInput(
    request: Request,
    response: Response,
    route: RouteDefinition
  ) {
    if (route.isMultipart) {
      await readMultipart(request, response)
      if (!request.file) throw createFieldError("file", "Expected an image")
    } else if (route.body) {
      await readJson(request, response)
    }
    return {
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body ?? {}),
      file: request.file?.buffer,
      clientAddress: route.access === "public" ? (request.ip ?? "") : undefined,
    }
  }

  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const handler = handlers[name as RouteName] as UntypedHandler
    app[EXPRESS_METHODS[route.method]](
      route.path,
      async (request, response) => {
        const callContext = await authorizeCall(request, route)
        const input = await readInput(request, response, route)
        sendResult(response, route, await handler(callContext, input))
      }
    )
  }
}
