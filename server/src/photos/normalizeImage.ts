import { LIMITS, type PhotoSize } from "@fusewell/contract"
import { ApiError } from "../http/ApiError"

const MAX_STREAMED_PIXELS = 4096 * 4096
/** Progressive, interlaced and WebP images are decoded in memory as a whole. */
const MAX_BUFFERED_PIXELS = 2048 * 2048
const THUMBNAIL_EDGE_PX = 480
// Optimized coding saves a few percent but buffers the whole image.
const JPEG_OPTIONS = { quality: 82, optimizeCoding: false }
// Checked before decoding, so that sharp's other loaders (SVG, TIFF) never see an upload.
const JPEG_PNG_OR_WEBP_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s

export interface NormalizedImage {
  contents: Record<PhotoSize, Buffer>
  width: number
  height: number
}

let previousConversion: Promise<unknown> = Promise.resolve()

/** sharp maps libvips into memory, which a process that takes no uploads does not need. */
async function loadSharp() {
  const { default: sharp } = await import("sharp")
  sharp.cache(false)
  sharp.concurrency(1)
  return sharp
}

function throwDamagedImageError(): never {
  throw new ApiError("invalid_photo", "file is truncated or damaged")
}

async function convertImage(file: Buffer): Promise<NormalizedImage> {
  const sharp = await loadSharp()
  const { width, height, format, isProgressive } = await sharp(file, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(throwDamagedImageError)
  const maxPixels =
    isProgressive || format === "webp"
      ? MAX_BUFFERED_PIXELS
      : MAX_STREAMED_PIXELS
  if (width * height > maxPixels) {
    throw new ApiError(
      "invalid_photo",
      `file has ${width}×${height} pixels, more than ${maxPixels}`
    )
  }

  function encodeJpeg(input: Buffer, maxEdgePx: number) {
    return sharp(input)
      .autoOrient()
      .resize(maxEdgePx, maxEdgePx, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg(JPEG_OPTIONS)
      .toBuffer({ resolveWithObject: true })
  }
  const full = await encodeJpeg(file, LIMITS.maxPhotoEdgePx).catch(
    throwDamagedImageError
  )
  const thumbnail = await encodeJpeg(full.data, THUMBNAIL_EDGE_PX)
  return {
    contents: { full: full.data, thumbnail: thumbnail.data },
    width: full.info.width,
    height: full.info.height,
  }
}

/**
 * Converts an upload to an upright JPEG without metadata, and its thumbnail.
 * Conversions run one at a time, so that only one decoded image is in memory.
 */
export async function normalizeImage(file: Buffer): Promise<NormalizedImage> {
  if (!JPEG_PNG_OR_WEBP_SIGNATURE.test(file.toString("latin1", 0, 12))) {
    throw new ApiError("invalid_photo", "file is not a JPEG, PNG or WebP image")
  }
  const conversion = previousConversion.then(() => convertImage(file))
  previousConversion = Promise.allSettled([conversion])
  return conversion
}
