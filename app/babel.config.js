const path = require("node:path")
const { compilerOptions } = require("./tsconfig.json")

const sourceAliases = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([pattern, [target]]) => [
    `^${pattern.replace("*", "(.+)")}`,
    ([, subpath]) => path.join(__dirname, target.replace("*", subpath)),
  ])
)

module.exports = {
  // nativewind/babel includes the worklets plugin that Reanimated needs.
  presets: ["module:@react-native/babel-preset", "nativewind/babel"],
  plugins: [
    // zod uses `export * as`, which React Native's preset does not transform.
    "@babel/plugin-transform-export-namespace-from",
    ["module-resolver", { alias: sourceAliases, extensions: [".ts", ".tsx"] }],
  ],
}
