import js from "@eslint/js"
import { defineConfig, globalIgnores } from "eslint/config"
import reactHooks from "eslint-plugin-react-hooks"
import reactNative from "eslint-plugin-react-native"
import globals from "globals"
import typescript from "typescript-eslint"

const TEST_FILES = ["**/test/**", "e2e/**", "bench/app/**"]

const NATIVE_ONLY_LIBRARIES = [
  "@dr.pogodin/react-native-fs",
  "@notifee/react-native",
  "@react-native-community/image-editor",
  "@react-native-community/netinfo",
  "react-native-calendar-events",
  "react-native-device-info",
  "react-native-geolocation-service",
  "react-native-get-random-values",
  "react-native-image-crop-picker",
  "react-native-keychain",
  "react-native-localize",
  "react-native-mmkv",
  "react-native-permissions",
  "react-native-share",
]

function forbidWorkspaces(...workspaces) {
  const names = [...workspaces, "dev", "e2e", "bench"].join("|")
  return {
    regex: `^(@fusewell/(${names})(/|$)|(\\.\\./)+(${names})/)`,
    message: "Shipped code imports no workspace but the contract.",
  }
}

function restrictImports(files, ...patterns) {
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } }
}

export default defineConfig(
  globalIgnores([
    "**/build/",
    "**/out/",
    "**/.cache/",
    "**/.data/",
    "**/test-results/",
    "app/android/",
    "app/ios/",
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      curly: ["error", "multi-line"],
      eqeqeq: ["error", "always", { null: "ignore" }],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-invalid-void-type": "off",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{js,jsx,cjs,mjs}"],
    languageOptions: { globals: globals.node },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: TEST_FILES,
    languageOptions: {
      globals: { ...globals.node, ...globals.browser, ...globals.jest },
    },
  },
  {
    files: ["server/src/**/*.ts"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
    },
  },
  {
    files: ["app/src/**", "dev/**/*.tsx"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  {
    files: ["app/src/**"],
    plugins: { "react-native": reactNative },
    rules: {
      "react-native/no-raw-text": "error",
      "no-restricted-globals": ["error", "__DEV__", "window", "document"],
    },
  },
  restrictImports(["contract/src/**"], forbidWorkspaces("app", "server")),
  restrictImports(["server/src/**"], forbidWorkspaces("app")),
  restrictImports(
    ["app/index.js", "app/adapters/**"],
    forbidWorkspaces("server")
  ),
  restrictImports(
    ["app/src/**"],
    forbidWorkspaces("server"),
    {
      group: [...NATIVE_ONLY_LIBRARIES, "**/adapters/*"],
      message: "Reach the device through services/ports.",
    },
    {
      regex: "^(lucide-react-native|date-fns|date-fns/locale)$",
      allowTypeImports: true,
      message: "Metro bundles a package root whole. Import the single module.",
    }
  )
)
