import {
  routes,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteResponse,
} from "@fusewell/contract"
import type { AxiosInstance, AxiosRequestConfig } from "axios"
import { toApiError } from "./ApiError"

interface UntypedRouteInput {
  params?: Record<string, string>
  query?: unknown
  body?: unknown
}

export function buildRequestConfig<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>
): AxiosRequestConfig {
  const { method, path } = routes[name]
  const { params = {}, query, body } = input as UntypedRouteInput
  const url = path.replace(/:(\w+)/g, (_match, key: string) =>
    encodeURIComponent(params[key] ?? "")
  )
  return { method, url, params: query, data: body }
}

/** Calls a route of the contract and validates its reply. Rejects with an `ApiError`. */
export async function callRoute<Name extends RouteName>(
  http: AxiosInstance,
  name: Name,
  input: RouteInput<Name>,
  overrides: AxiosRequestConfig = {}
): Promise<RouteResponse<Name>> {
  const route: RouteDefinition = routes[name]
  try {
    const config = { ...buildRequestConfig(name, input), ...overrides }
    const { data } = await http.request<unknown>(config)
    return route.response?.parse(data) as RouteResponse<Name>
  } catch (error) {
    throw toApiError(error)
  }
}
