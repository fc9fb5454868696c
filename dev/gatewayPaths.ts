/** The page's origin forwards this prefix to the server, which sends no CORS headers. */
export const API_PATH = "/api"

export const SENT_MESSAGES_PATH = "/sent-messages"
