import fs from "node:fs"
import { createServer, type RequestListener, type ServerResponse } from "node:http"
import type { AddressInfo } from "node:net"
import { join } from "node:path"
import { type Font, listFonts } from "@/domain/fonts/font-catalog"
import { createStreamingDownloader } from "./streaming-downloader"
import { createTestContext, setPro, type TestContext } from "./test-context"

export const BUNDLED_FONTS_DIRECTORY = join(__dirname, "../../assets/fonts")

export const PACKAGE_BYTES = fs.readFileSync(join(BUNDLED_FONTS_DIRECTORY, "atkinson-hyperlegible-next.zip"))

const serverCleanups: (() => void)[] = []

afterEach(() => {
  for (const cleanUp of serverCleanups.splice(0)) cleanUp()
})

/** Resolves with the server's origin. The server stops after the test. */
export async function startLoopbackServer(listener: RequestListener): Promise<string> {
  const server = createServer(listener)
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve))
  serverCleanups.push(() => server.close().closeAllConnections())
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`
}

export type Responder = (response: ServerResponse) => void

export const sendPackage: Responder = (response) => response.end(PACKAGE_BYTES)

export async function findFont(context: TestContext, fontId: string): Promise<Font> {
  return (await listFonts(context)).find((font) => font.id === fontId) as Font
}

interface DownloadFixture {
  context: TestContext
  /** The catalog's Lora, with the size and checksum of PACKAGE_BYTES. */
  font: Font
  requestedUrls: string[]
}

/**
 * Gives the user Pro, and starts a host that answers request n with `responders[n]` and all later ones with the
 * last. `baseContext` supplies the database and the files.
 */
export async function createDownloadFixture(
  responders: Responder[] = [sendPackage],
  baseContext?: TestContext,
): Promise<DownloadFixture> {
  const requestedUrls: string[] = []
  const fontBaseUrl = await startLoopbackServer((request, response) => {
    const respond = responders[Math.min(requestedUrls.length, responders.length - 1)] as Responder
    requestedUrls.push(request.url ?? "")
    respond(response)
  })
  const storageContext = baseContext ?? (await createTestContext())
  const context = { ...storageContext, fontBaseUrl, downloader: createStreamingDownloader(storageContext.fileStorage) }
  await setPro(context, true)
  const sha256 = await context.computeSha256(PACKAGE_BYTES)
  const font = { ...(await findFont(context, "lora")), sizeBytes: PACKAGE_BYTES.length, sha256 }
  return { context, font, requestedUrls }
}
