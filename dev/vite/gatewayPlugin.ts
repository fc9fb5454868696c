import type { Connect, Plugin } from "vite"
import { API_PATH, SENT_MESSAGES_PATH } from "../gatewayPaths"
import type { SentMessage } from "../sentMessage"

/** Serves the API at `serverUrl`, and what it has sent, on the page's own origin. */
export function createGatewayPlugin(
  serverUrl: string,
  sentMessages: SentMessage[]
): Plugin {
  function serveSentMessages({ middlewares }: { middlewares: Connect.Server }) {
    middlewares.use(SENT_MESSAGES_PATH, (_request, response) => {
      response.setHeader("Content-Type", "application/json")
      response.end(JSON.stringify(sentMessages))
    })
  }

  return {
    name: "gateway",
    config: () => ({
      server: {
        proxy: {
          [`${API_PATH}/`]: {
            target: serverUrl,
            ws: true,
            rewrite: (path) => path.slice(API_PATH.length),
          },
        },
      },
    }),
    configureServer: serveSentMessages,
    configurePreviewServer: serveSentMessages,
  }
}
