/** Packages that are published as JSX, Flow or ES modules. */
const UNTRANSPILED_PACKAGES = [
  "@gorhom",
  "@react-native",
  "@react-navigation",
  "@reduxjs",
  "@shopify/flash-list",
  "autolinker",
  "immer",
  "lucide-react-native",
  "nativewind",
  "react-native",
  "react-redux",
  "uuid",
]

function createProject(platform) {
  return {
    displayName: platform,
    preset: "@react-native/jest-preset",
    haste: { defaultPlatform: platform, platforms: [platform, "native"] },
    resolver: "react-native-reanimated/jest/resolver",
    testMatch: ["<rootDir>/test/native/**/*.test.{js,jsx}"],
    setupFiles: [
      "<rootDir>/test/native/support/hermesGlobals.js",
      "react-native-gesture-handler/jestSetup",
      "@shopify/flash-list/jestSetup",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/native/setup.js"],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/native/fakes/stylesheet.js",
      // The entry that Metro takes. In the CommonJS build, worklets capture all of React Native.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    },
    transform: { "\\.(jsx|mjs)$": "babel-jest" },
    transformIgnorePatterns: [
      `node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
    ],
    clearMocks: true,
  }
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  globalSetup: "<rootDir>/test/native/support/compileStyles.js",
  maxWorkers: 2,
  // A cold Babel cache makes the first render of a run slow.
  testTimeout: 240_000,
}
