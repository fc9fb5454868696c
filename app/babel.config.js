const { compilerOptions } = require("./tsconfig.json")

// Targets stay relative, because every checkout on a machine shares Metro's cache.
const sourceAliases = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([pattern, [target]]) => [
    `^${pattern.replace("*", "(.+)")}`,
    target.replace("*", "\\1"),
  ])
)

module.exports = {
  // nativewind/babel includes the worklets plugin that Reanimated needs.
  presets: ["module:@react-native/babel-preset", "nativewind/babel"],
  plugins: [
    // zod uses `export * as`, which React Native's preset does not transform.
    "@babel/plugin-transform-export-namespace-from",
    [
      "module-resolver",
      { cwd: __dirname, alias: sourceAliases, extensions: [".ts", ".tsx"] },
    ],
  ],
}
