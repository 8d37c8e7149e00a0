const path = require("node:path")

const config = require("../scripts/create-metro-config")(__dirname)
config.watchFolders = [path.resolve(__dirname, "..")]
// expo-sqlite runs on WebAssembly in the browser preview.
config.resolver.assetExts.push("wasm")

module.exports = config
