const path = require("node:path")
const tsx = require("tsx/cjs/api")

const { createFontHost } = tsx.require("./font-host/font-host.ts", __filename)

const config = require("../scripts/create-metro-config")(__dirname)
config.watchFolders = [path.resolve(__dirname, "..")]
// expo-sqlite runs on WebAssembly in the browser preview.
config.resolver.assetExts.push("wasm")

const serveFont = createFontHost()
const addNativeWindMiddleware = config.server.enhanceMiddleware
config.server.enhanceMiddleware = (middleware, server) => {
  const serveBundle = addNativeWindMiddleware(middleware, server)
  return (request, response, next) => serveFont(request, response, () => serveBundle(request, response, next))
}

module.exports = config
