// Serves `npm run preview:build` on loopback, for browser tests and benchmarks.
import { createServer } from "node:http"
import sirv from "sirv"
import { createFontHost } from "../font-host/font-host"

const port = Number(process.argv[2])
const serveStaticFile = sirv("dev/dist", { single: true, dev: true })
const serveFont = createFontHost()

const server = createServer((request, response) =>
  serveFont(request, response, () => serveStaticFile(request, response)),
)
server.listen(port, "127.0.0.1")
