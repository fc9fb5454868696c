import type {
  ParsedRouteInput,
  RouteName,
  RouteResponse,
  Routes,
} from "@fusewell/contract"
import type { ServerContext, UserContext } from "../context"

export interface FileReply {
  content: Buffer
  /** When set, the reply is an attachment with this name. */
  fileName?: string
}

type HandlerContext<Name extends RouteName> =
  Routes[Name]["access"] extends "public" ? ServerContext : UserContext

type HandlerInput<Name extends RouteName> = ParsedRouteInput<Name> &
  (Routes[Name] extends { isMultipart: true } ? { file: Buffer } : unknown) &
  (Routes[Name] extends { access: "public" }
    ? { clientAddress: string }
    : unknown)

type HandlerResult<Name extends RouteName> = Routes[Name] extends {
  fileType: string
}
  ? FileReply
  : Routes[Name] extends { response: unknown }
    ? RouteResponse<Name>
    : void

/** A handler for every route, typed from the route table. */
export type RouteHandlers = {
  [Name in RouteName]: (
    context: HandlerContext<Name>,
    input: HandlerInput<Name>
  ) => Promise<HandlerResult<Name>>
}
