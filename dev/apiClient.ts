import {
  routes,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteResponse,
} from "@fusewell/contract"

export type CallInput<Name extends RouteName> = Partial<RouteInput<Name>> & {
  file?: Blob
}

interface UntypedInput {
  params?: { id: string }
  query?: Record<string, unknown>
  body?: Record<string, unknown>
  file?: Blob
}

export interface ApiReply {
  status: number
  headers: Headers
  /** Parsed JSON, the bytes of a file, or undefined for 204. */
  body: unknown
}

export interface ApiClient {
  /** Resolves with the reply, whatever its status. */
  send<Name extends RouteName>(
    name: Name,
    input?: CallInput<Name>
  ): Promise<ApiReply>
  /** Resolves with the body of a successful reply, and rejects on any other. */
  call<Name extends RouteName>(
    name: Name,
    input?: CallInput<Name>
  ): Promise<RouteResponse<Name>>
}

function listStringEntries(
  fields: Record<string, unknown> = {}
): [string, string][] {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => [key, String(value)])
}

function encodeBody({ body, file }: UntypedInput) {
  if (file) {
    const form = new FormData()
    for (const [key, value] of listStringEntries(body)) form.append(key, value)
    form.append("file", file)
    return form
  }
  return body === undefined
    ? undefined
    : new Blob([JSON.stringify(body)], { type: "application/json" })
}

async function decodeBody(response: Response): Promise<unknown> {
  if (response.status === 204) return undefined
  const isJson = response.headers
    .get("content-type")
    ?.startsWith("application/json")
  return isJson ? response.json() : new Uint8Array(await response.arrayBuffer())
}

/** An HTTP client typed from the route table, for demo data and tests. */
export function createApiClient(
  serverUrl: string,
  getAccessToken?: () => string | Promise<string>
): ApiClient {
  async function send(
    name: RouteName,
    typedInput: object = {}
  ): Promise<ApiReply> {
    const input: UntypedInput = typedInput
    const route: RouteDefinition = routes[name]
    const path = route.path.replace(
      ":id",
      encodeURIComponent(input.params?.id ?? "")
    )
    const query = new URLSearchParams(listStringEntries(input.query))
    const response = await fetch(`${serverUrl}${path}?${query}`, {
      method: route.method,
      headers: getAccessToken && {
        authorization: `Bearer ${await getAccessToken()}`,
      },
      body: encodeBody(input),
    })
    return {
      status: response.status,
      headers: response.headers,
      body: await decodeBody(response),
    }
  }

  return {
    send,
    async call<Name extends RouteName>(name: Name, input?: CallInput<Name>) {
      const { status, body } = await send(name, input)
      if (status >= 300) {
        throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`)
      }
      return body as RouteResponse<Name>
    },
  }
}
