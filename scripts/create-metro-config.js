const path = require("node:path")
const { getDefaultConfig } = require("expo/metro-config")
const { withNativeWind } = require("nativewind/metro")

const REPOSITORY_ROOT = path.resolve(__dirname, "..")

module.exports = function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(REPOSITORY_ROOT, "src/design/global.css"),
    configPath: path.join(REPOSITORY_ROOT, "tailwind.config.js"),
    // The native default of 14 would shrink every class on a phone.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}
