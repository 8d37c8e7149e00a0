import fs from "node:fs/promises"
import type { IncomingMessage, ServerResponse } from "node:http"
import { join } from "node:path"
import downloadableFonts from "@/domain/fonts/font-catalog.json"
import { type FontCatalogEntry, getPackageFileName } from "@/domain/fonts/font-package"
import { DOWNLOADABLE_FONT_SOURCES } from "../../scripts/fonts/font-sources"

const URL_PREFIX = "/fonts/"
/** Checked-in packages, so that the browser tests need no registry. */
const PREBUILT_DIRECTORY = join(__dirname, "prebuilt")
const CACHE_DIRECTORY = join(__dirname, "../../.cache/fonts")

export type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void

type PackageIdentity = Pick<FontCatalogEntry, "id" | "sha256">

async function buildPackage({ id, sha256 }: PackageIdentity): Promise<Buffer> {
  // Imported on demand, because the font tools would slow down every server start.
  const { buildFontPackage } = await import("../../scripts/fonts/build-font-package")
  const { fetchSourceFiles } = await import("../../scripts/fonts/source-package")
  const source = DOWNLOADABLE_FONT_SOURCES.find((candidate) => candidate.id === id)
  if (!source) throw new Error(`font ${id} is not in DOWNLOADABLE_FONT_SOURCES`)
  const { entry, bytes } = await buildFontPackage(source, await fetchSourceFiles(source))
  if (entry.sha256 !== sha256) {
    throw new Error(`font ${id} has sha256 ${entry.sha256}, expected ${sha256}; run npm run fonts:build`)
  }
  return bytes
}

async function loadPackage(identity: PackageIdentity): Promise<Buffer> {
  const fileName = getPackageFileName(identity)
  for (const directory of [PREBUILT_DIRECTORY, CACHE_DIRECTORY]) {
    const bytes = await fs.readFile(join(directory, fileName)).catch(() => null)
    if (bytes) return bytes
  }
  const bytes = await buildPackage(identity)
  const partialPath = join(CACHE_DIRECTORY, `${fileName}.${process.pid}.partial`)
  await fs.mkdir(CACHE_DIRECTORY, { recursive: true })
  await fs.writeFile(partialPath, bytes)
  await fs.rename(partialPath, join(CACHE_DIRECTORY, fileName))
  return bytes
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
