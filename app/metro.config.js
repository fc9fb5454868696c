const path = require("node:path")
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config")
const { withNativeWind } = require("nativewind/metro")

const workspaceRoot = path.dirname(__dirname)

module.exports = withNativeWind(
  mergeConfig(getDefaultConfig(__dirname), { watchFolders: [workspaceRoot] }),
  {
    input: path.join(__dirname, "global.css"),
    configPath: path.join(__dirname, "tailwind.config.js"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  }
)
