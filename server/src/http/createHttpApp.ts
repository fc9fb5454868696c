import express, { type Express } from "express"
import helmet, { type HelmetOptions } from "helmet"
import { accountHandlers } from "../accounts/routes"
import { authHandlers } from "../auth/routes"
import { chatHandlers } from "../chat/routes"
import type { ServerContext } from "../context"
import { firmHandlers } from "../firm/routes"
import { photoHandlers } from "../photos/routes"
import { quoteHandlers } from "../quotes/routes"
import { requestHandlers } from "../requests/routes"
import { schedulingHandlers } from "../scheduling/routes"
import { staffHandlers } from "../staff/routes"
import { ApiError } from "./ApiError"
import { bindRoutes } from "./bindRoutes"
import { createErrorHandler } from "./errorHandler"
import type { RouteHandlers } from "./handlers"

const handlers: RouteHandlers = {
  ...authHandlers,
  ...accountHandlers,
  ...firmHandlers,
  ...staffHandlers,
  ...photoHandlers,
  ...requestHandlers,
  ...quoteHandlers,
  ...schedulingHandlers,
  ...chatHandlers,
}

/** No reply is a web page, so the policy allows nothing and the headers that govern pages are off. */
const SECURITY_HEADERS: HelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
}

/** An empty parameter, as in `?status=&q=boiler`, counts as absent. */
function parseQueryString(queryString: string | null): Record<string, string> {
  const parameters = [...new URLSearchParams(queryString ?? "")]
  return Object.fromEntries(parameters.filter(([, value]) => value !== ""))
}

export function createHttpApp(
  context: ServerContext,
  trustedProxyCount: number
): Express {
  const app = express()
  app.set("trust proxy", trustedProxyCount)
  app.set("query parser", parseQueryString)
  app.disable("etag")
  app.disable("x-powered-by")

  app.use(helmet(SECURITY_HEADERS))
  app.use((_request, response, next) => {
    response.setHeader("Cache-Control", "no-store")
    next()
  })
  bindRoutes(app, context, handlers)
  app.use(() => {
    throw new ApiError("not_found", "Route not found")
  })
  app.use(createErrorHandler(context.logger))
  return app
}
