const { mkdir, writeFile } = require("node:fs/promises")
const path = require("node:path")
const sharp = require("sharp")

const APP_DIRECTORY = path.dirname(__dirname)
const MARK_PATH = path.join(APP_DIRECTORY, "src/assets/mark.svg")
const IOS_ASSETS = "ios/Fusewell/Images.xcassets"
const ANDROID_RESOURCES = "android/app/src/main/res"

const ICON_COLOR = "#CC0000"
const LAUNCH_MARK_POINTS = 112

/** Pairs of a size in points and a scale. */
const IOS_ICON_SIZES = [
  ...[20, 29, 40, 60].flatMap((points) => [
    [points, 2],
    [points, 3],
  ]),
  [1024, 1],
]
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }

function renderMark(sizePx) {
  return sharp(MARK_PATH).resize(sizePx).png().toBuffer()
}

/** Renders the mark in white, with its white areas cut out. */
async function renderSilhouette(sizePx) {
  // The mark's red has no green, so the inverted green channel is its coverage.
  const alpha = await sharp(await renderMark(sizePx))
    .flatten({ background: "white" })
    .negate()
    .extractChannel("green")
    .toBuffer()
  return sharp({
    create: { width: sizePx, height: sizePx, channels: 3, background: "white" },
  })
    .joinChannel(alpha)
    .png()
    .toBuffer()
}

function centerOnSquare(image, sizePx, { fill = "none", radiusPx = 0 } = {}) {
  const square = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
    <rect width="100%" height="100%" rx="${radiusPx}" fill="${fill}"/>
  </svg>`
  return sharp(Buffer.from(square))
    .composite([{ input: image }])
    .png()
    .toBuffer()
}

async function renderIcon(sizePx, radiusPx = 0) {
  const silhouette = await renderSilhouette(2 * Math.round(sizePx * 0.34))
  return centerOnSquare(silhouette, sizePx, { fill: ICON_COLOR, radiusPx })
}

async function writeAsset(relativePath, content) {
  const outputPath = path.join(APP_DIRECTORY, relativePath)
  await mkdir(path.dirname(outputPath), { recursive: true })
  await writeFile(outputPath, content)
}

function writeAssetIndex(directory, images) {
  const index = { images, info: { author: "xcode", version: 1 } }
  return writeAsset(
    `${directory}/Contents.json`,
    `${JSON.stringify(index, null, 2)}\n`
  )
}

async function writeIosIcons() {
  const directory = `${IOS_ASSETS}/AppIcon.appiconset`
  const images = []
  for (const [points, scale] of IOS_ICON_SIZES) {
    const filename = `icon-${points}@${scale}x.png`
    // The App Store rejects an icon that has an alpha channel.
    const icon = sharp(await renderIcon(points * scale)).removeAlpha()
    await writeAsset(`${directory}/${filename}`, await icon.toBuffer())
    images.push({
      filename,
      idiom: points === 1024 ? "ios-marketing" : "iphone",
      scale: `${scale}x`,
      size: `${points}x${points}`,
    })
  }
  await writeAssetIndex(directory, images)
}

async function writeIosLaunchMarks() {
  const directory = `${IOS_ASSETS}/LaunchMark.imageset`
  const images = []
  for (const scale of [2, 3]) {
    const filename = `mark@${scale}x.png`
    const mark = await renderMark(LAUNCH_MARK_POINTS * scale)
    await writeAsset(`${directory}/${filename}`, mark)
    images.push({ filename, idiom: "universal", scale: `${scale}x` })
  }
  await writeAssetIndex(directory, images)
}

async function writeAndroidImages(density, scale) {
  const mipmap = `${ANDROID_RESOURCES}/mipmap-${density}`
  const drawable = `${ANDROID_RESOURCES}/drawable-${density}`

  await writeAsset(
    `${mipmap}/ic_launcher.png`,
    await renderIcon(48 * scale, 10 * scale)
  )
  await writeAsset(
    `${mipmap}/ic_launcher_round.png`,
    await renderIcon(48 * scale, 24 * scale)
  )
  // An adaptive layer is 108 dp wide, and only its central 66 dp circle is always visible.
  await writeAsset(
    `${mipmap}/ic_launcher_foreground.png`,
    await centerOnSquare(await renderSilhouette(48 * scale), 108 * scale)
  )
  // The system's splash screen draws its icon on a 288 dp canvas.
  await writeAsset(
    `${drawable}/launch_mark.png`,
    await centerOnSquare(
      await renderMark(LAUNCH_MARK_POINTS * scale),
      288 * scale
    )
  )
}

async function generateIcons() {
  await writeIosIcons()
  await writeIosLaunchMarks()
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeAndroidImages(density, scale)
  }
  await writeAsset("android/play-store-icon.png", await renderIcon(512))
}

generateIcons()
