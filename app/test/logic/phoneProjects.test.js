import { spawnSync } from "node:child_process"
import { existsSync, readdirSync, readFileSync } from "node:fs"
import path from "node:path"
import { languageSchema } from "@fusewell/contract"
import { COLOR_TOKENS } from "theme/colors"
import { FONT_FAMILIES } from "theme/typography"
import { describe, expect, test } from "vitest"

const APP_DIRECTORY = path.join(import.meta.dirname, "../..")

function readAppFile(relativePath) {
  return readFileSync(path.join(APP_DIRECTORY, relativePath), "utf8")
}

function listCaptures(relativePath, pattern) {
  const matches = readAppFile(relativePath).matchAll(pattern)
  return Array.from(matches, (match) => match[1]).sort()
}

describe("a release build's server URL", () => {
  function getExitCode(serverUrl) {
    const scriptPath = path.join(APP_DIRECTORY, "scripts/checkServerUrl.js")
    return spawnSync(process.execPath, [scriptPath, serverUrl]).status
  }

  test.each(["https://app.example.com", "https://example.com:8443/fusewell/"])(
    "may be %j",
    (serverUrl) => {
      expect(getExitCode(serverUrl)).toBe(0)
    }
  )

  test.each([
    "",
    "http://app.example.com",
    "app.example.com",
    "https:",
    "https://app.example.com?firm=1",
  ])("may not be %j", (serverUrl) => {
    expect(getExitCode(serverUrl)).toBe(1)
  })
})

test.each(languageSchema.options)(
  "every iOS purpose text is translated to %s",
  (language) => {
    const expectedKeys = listCaptures(
      "ios/Fusewell/Info.plist",
      /<key>(\w+UsageDescription)</g
    )

    expect(expectedKeys).toContain("NSCalendarsFullAccessUsageDescription")
    expect(
      listCaptures(
        `ios/Fusewell/${language}.lproj/InfoPlist.strings`,
        /^"(\w+)" = ".+";$/gm
      )
    ).toEqual(expectedKeys)
  }
)

describe("the theme's fonts", () => {
  const fileNames = Object.values(FONT_FAMILIES)
    .map((family) => `${family}.ttf`)
    .sort()

  test("have files named after their families", () => {
    expect(readdirSync(path.join(APP_DIRECTORY, "src/assets/fonts"))).toEqual(
      expect.arrayContaining(fileNames)
    )
  })

  test("are registered in Info.plist", () => {
    expect(listCaptures("ios/Fusewell/Info.plist", />(.+\.ttf)</g)).toEqual(
      fileNames
    )
  })

  test("are resources of the Xcode target", () => {
    expect(
      listCaptures(
        "ios/Fusewell.xcodeproj/project.pbxproj",
        /(\S+\.ttf) in Resources \*\/,/g
      )
    ).toEqual(fileNames)
  })
})

describe("the launch screen has the theme's page colours", () => {
  const expectedColors = [COLOR_TOKENS.page.light, COLOR_TOKENS.page.dark]

  test("on Android", () => {
    const colors = ["values", "values-night"].flatMap((directory) =>
      listCaptures(
        `android/app/src/main/res/${directory}/colors.xml`,
        /"page">(#\w+)/g
      )
    )

    expect(colors).toEqual(expectedColors)
  })

  test("on iOS", () => {
    const colorSet = JSON.parse(
      readAppFile("ios/Fusewell/Images.xcassets/Page.colorset/Contents.json")
    )
    const colors = colorSet.colors
      .map(({ color }) => color.components)
      .map(({ red, green, blue }) =>
        `#${red}${green}${blue}`.replaceAll("0x", "")
      )

    expect(colors).toEqual(expectedColors)
  })
})

test("the packages that Gradle names are installed at the repository's root", () => {
  const packagePaths = [
    "settings.gradle",
    "build.gradle",
    "app/build.gradle",
  ].flatMap((fileName) =>
    listCaptures(
      `android/${fileName}`,
      /(?:node_modules|\$nodeModules)\/([^"%]+)/g
    )
  )

  expect(packagePaths).toContain("react-native/cli.js")
  expect(
    packagePaths.filter(
      (packagePath) =>
        !existsSync(path.join(APP_DIRECTORY, "../node_modules", packagePath))
    )
  ).toEqual([])
})

test("the Android manifest keeps or removes each permission that a library adds", () => {
  const pattern = /<uses-permission\s+android:name="([^"]+)"/g
  const { dependencies } = JSON.parse(readAppFile("package.json"))
  const libraryPermissions = Object.keys(dependencies)
    .map(
      (name) => `../node_modules/${name}/android/src/main/AndroidManifest.xml`
    )
    .filter((manifestPath) =>
      existsSync(path.join(APP_DIRECTORY, manifestPath))
    )
    .flatMap((manifestPath) => listCaptures(manifestPath, pattern))

  expect(libraryPermissions).toContain("android.permission.READ_CALENDAR")
  expect(
    listCaptures("android/app/src/main/AndroidManifest.xml", pattern)
  ).toEqual(expect.arrayContaining(libraryPermissions))
})
