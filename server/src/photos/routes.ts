import type { RouteHandlers } from "../http/handlers"
import { getPhoto } from "./getPhoto"
import { uploadPhoto } from "./uploadPhoto"

export const photoHandlers = {
  uploadPhoto,
  getPhoto,
} satisfies Partial<RouteHandlers>
