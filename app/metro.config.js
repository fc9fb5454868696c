const path = require("node:path")
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config")
const { withNativeWind } = require("nativewind/metro")

const config = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.dirname(__dirname)],
  resolver: {
    // An optional dependency of react-native-calendars that its Calendar does not use.
    blockList: [/node_modules[/\\]moment[/\\]/],
  },
})

module.exports = withNativeWind(config, {
  input: path.join(__dirname, "global.css"),
  configPath: path.join(__dirname, "tailwind.config.js"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
})
