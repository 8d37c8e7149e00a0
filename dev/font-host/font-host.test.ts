import { createHash } from "node:crypto"
import { startLoopbackServer } from "@dev/testing/font-fixtures"
import { DOWNLOADABLE_FONTS } from "@/domain/fonts/font-catalog"
import { getPackageFileName } from "@/domain/fonts/font-package"
import { createFontHost } from "./font-host"

function startFontHost() {
  const fontHost = createFontHost()
  return startLoopbackServer((request, response) => fontHost(request, response, () => response.writeHead(404).end()))
}

test("serves the prebuilt Domine package with the catalog's checksum", async () => {
  const [domine] = DOWNLOADABLE_FONTS.filter((font) => font.id === "domine")

  const response = await fetch(`${await startFontHost()}/fonts/${getPackageFileName(domine)}`)

  const bytes = Buffer.from(await response.arrayBuffer())
  expect(createHash("sha256").update(bytes).digest("hex")).toBe(domine.sha256)
})

test("passes a file that is not in the catalog to the next middleware", async () => {
  const response = await fetch(`${await startFontHost()}/fonts/domine-00000000.zip`)

  expect(response.status).toBe(404)
})
