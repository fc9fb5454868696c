import { LIMITS } from "@fusewell/contract"
import express, {
  type Request,
  type RequestHandler,
  type Response,
} from "express"
import multer from "multer"
import { ApiError } from "./ApiError"

/** Reads the request's body into `request.body`, and an upload into `request.file`. */
export type BodyReader = (request: Request, response: Response) => Promise<void>

function createBodyReader(
  middleware: RequestHandler,
  convertError: (error: object) => ApiError
): BodyReader {
  return (request, response) =>
    new Promise((resolve, reject) => {
      void middleware(request, response, (error: unknown) =>
        error ? reject(convertError(error)) : resolve()
      )
    })
}

export function createJsonReader(maxBytes: number): BodyReader {
  // Any Content-Type is read as JSON: `curl -d` sends a form type by default.
  const middleware = express.json({ limit: maxBytes, type: () => true })
  return createBodyReader(middleware, (error) =>
    "status" in error && error.status === 413
      ? new ApiError("payload_too_large", `The body exceeds ${maxBytes} bytes`)
      : new ApiError("invalid_input", "The body is not a UTF-8 JSON object")
  )
}

export function createMultipartReader(): BodyReader {
  const limits = {
    fileSize: LIMITS.maxPhotoBytes,
    files: 1,
    fields: 10,
    fieldSize: 200,
  }
  return createBodyReader(multer({ limits }).single("file"), (error) =>
    error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE"
      ? new ApiError(
          "payload_too_large",
          `file exceeds ${LIMITS.maxPhotoBytes} bytes`
        )
      : new ApiError(
          "invalid_input",
          "Expected multipart/form-data with one part named file"
        )
  )
}
