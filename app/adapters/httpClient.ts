import axios, { type AxiosInstance } from "axios"

// Android's HTTP client has no timeout of its own.
const REQUEST_TIMEOUT_MS = 20_000

export function createHttpClient(serverUrl: string): AxiosInstance {
  return axios.create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS })
}
