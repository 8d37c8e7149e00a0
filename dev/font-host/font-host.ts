import { execFile } from "node:child_process"
import fs from "node:fs/promises"
import type { IncomingMessage, ServerResponse } from "node:http"
import { join } from "node:path"
import { promisify } from "node:util"
import downloadableFonts from "@/domain/fonts/font-catalog.json"
import { type FontCatalogEntry, getPackageFileName } from "@/domain/fonts/font-package"
import { FONT_CACHE_DIRECTORY, PROJECT_DIRECTORY } from "./font-cache"

const URL_PREFIX = "/fonts/"
/** Checked-in packages, so that the browser tests need no registry. */
const PREBUILT_DIRECTORY = join(__dirname, "prebuilt")

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void

async function readPackage(fileName: string): Promise<Buffer | null> {
  for (const directory of [PREBUILT_DIRECTORY, FONT_CACHE_DIRECTORY]) {
    const bytes = await fs.readFile(join(directory, fileName)).catch(() => null)
    if (bytes) return bytes
  }
  return null
}

async function loadPackage(entry: Pick<FontCatalogEntry, "id" | "sha256">): Promise<Buffer> {
  const fileName = getPackageFileName(entry)
  const storedBytes = await readPackage(fileName)
  if (storedBytes) return storedBytes

  // A child process, because compressing a large family would block the bundler for seconds.
  const buildArguments = ["--import", "tsx", join(__dirname, "cache-font-package.ts"), entry.id]
  await promisify(execFile)(process.execPath, buildArguments, { cwd: PROJECT_DIRECTORY })
  const builtBytes = await readPackage(fileName)
  if (!builtBytes) throw new Error(`font ${entry.id} no longer has sha256 ${entry.sha256}; run npm run fonts:build`)
  return builtBytes
}

/** Serves the catalog's packages under /fonts/, building each on its first request. */
export function createFontHost(): Middleware {
  const pendingLoads = new Map<string, Promise<Buffer>>()

  return (request, response, next) => {
    const entry = downloadableFonts.find((font) => request.url === URL_PREFIX + getPackageFileName(font))
    if (!entry) return next()

    const load = pendingLoads.get(entry.id) ?? loadPackage(entry).finally(() => pendingLoads.delete(entry.id))
    pendingLoads.set(entry.id, load)
    load.then(
      (bytes) =>
        response.writeHead(200, { "Content-Type": "application/zip", "Content-Length": bytes.length }).end(bytes),
      (error: unknown) => {
        console.error(`Font host cannot build ${entry.id}:`, error)
        response.writeHead(502).end()
      },
    )
  }
}
