import * as z from "zod"
import {
  photoSchema,
  photoSizeSchema,
  uploadPhotoSchema,
} from "../schemas/photos"
import { idParamsSchema } from "../values/common"
import type { RouteTable } from "./definition"

export const photoRoutes = {
  uploadPhoto: {
    method: "POST",
    path: "/photos",
    summary: "Upload a photo",
    access: "user",
    body: uploadPhotoSchema,
    isMultipart: true,
    response: photoSchema,
    status: 201,
  },
  getPhoto: {
    method: "GET",
    path: "/photos/:id",
    summary: "Download a photo or its thumbnail",
    access: "user",
    params: idParamsSchema,
    query: z.object({ size: photoSizeSchema.default("full") }),
    fileType: "image/jpeg",
  },
} as const satisfies RouteTable
