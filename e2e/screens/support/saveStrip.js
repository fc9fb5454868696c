import path from "node:path"
import sharp from "sharp"

const IMAGE_DIRECTORY = path.join(import.meta.dirname, "../../../docs/images")

export const PIXEL_RATIO = 2
const GAP = 28 * PIXEL_RATIO
const CORNER_RADIUS = 36 * PIXEL_RATIO
const BACKGROUND = "#E9E9EC"

function roundCorners(screenshot, width, height) {
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`
  return sharp(screenshot)
    .composite([{ input: Buffer.from(mask), blend: "dest-in" }])
    .toBuffer()
}

/** Writes `screenshots`, which are PNGs of one size, side by side to `docs/images/<name>.png`. */
export async function saveStrip(name, screenshots) {
  const { width, height } = await sharp(screenshots[0]).metadata()
  const layers = await Promise.all(
    screenshots.map(async (screenshot, index) => ({
      input: await roundCorners(screenshot, width, height),
      left: GAP + index * (width + GAP),
      top: GAP,
    }))
  )
  await sharp({
    create: {
      width: GAP + screenshots.length * (width + GAP),
      height: height + 2 * GAP,
      channels: 3,
      background: BACKGROUND,
    },
  })
    .composite(layers)
    .png({ palette: true, dither: 0, compressionLevel: 9 })
    .toFile(path.join(IMAGE_DIRECTORY, `${name}.png`))
}
