// Serves `npm run preview:build` on loopback, for browser tests and benchmarks.
import { createServer } from "node:http"
import sirv from "sirv"

const port = Number(process.argv[2])
const serveStaticFile = sirv("dev/dist", { single: true, dev: true })

createServer(serveStaticFile).listen(port, "127.0.0.1")
