import { listStoredFiles } from "@dev/testing/fault-injection"
import { createDownloadFixture, findFont } from "@dev/testing/font-fixtures"
import { setPro } from "@dev/testing/test-context"
import { listDownloadedFonts, saveDownloadedFont } from "@/db/font-repository"
import { FONTS_DIRECTORY } from "../storage-paths"
import { downloadFont } from "./download-font"
import { deleteFont, removeOrphanedFonts } from "./font-storage"

async function createContextWithDownloadedFont() {
  const { context, font } = await createDownloadFixture()
  await downloadFont(context, font)
  return context
}

describe("deleteFont", () => {
  test("removes the files and the row, also without Pro", async () => {
    const context = await createContextWithDownloadedFont()
    await setPro(context, false)

    await deleteFont(context, "lora")

    expect(listStoredFiles(context)).toEqual([])
    expect((await findFont(context, "lora")).state).toBe("not_downloaded")
  })

  test("keeps a bundled font", async () => {
    const { context } = await createDownloadFixture()
    const { localPath } = await findFont(context, "literata")
    await context.fileStorage.writeFile(`${localPath}/regular.woff`, "face")

    await deleteFont(context, "literata")

    expect(listStoredFiles(context)).toHaveLength(1)
  })
})

describe("removeOrphanedFonts", () => {
  test("keeps downloaded and bundled fonts", async () => {
    const context = await createContextWithDownloadedFont()
    await context.fileStorage.writeFile(`${(await findFont(context, "literata")).localPath}/regular.woff`, "face")
    const expectedFiles = listStoredFiles(context)

    await removeOrphanedFonts(context)

    expect(listStoredFiles(context)).toEqual(expectedFiles)
    expect((await findFont(context, "lora")).state).toBe("downloaded")
  })

  test("removes an earlier version of a bundled font", async () => {
    const { context } = await createDownloadFixture()
    await context.fileStorage.writeFile(`${FONTS_DIRECTORY}/literata-00000000/regular.woff`, "face")

    await removeOrphanedFonts(context)

    expect(listStoredFiles(context)).toEqual([])
  })

  test("sets state to not_downloaded when the directory is missing", async () => {
    const context = await createContextWithDownloadedFont()
    await context.fileStorage.deletePath(FONTS_DIRECTORY)

    await removeOrphanedFonts(context)

    expect((await findFont(context, "lora")).state).toBe("not_downloaded")
  })

  test("removes a font that is no longer in the catalog", async () => {
    const { context } = await createDownloadFixture()
    const localPath = `${FONTS_DIRECTORY}/withdrawn-00000000`
    await context.fileStorage.writeFile(`${localPath}/regular.woff`, "face")
    await saveDownloadedFont(context.database, { id: "withdrawn", localPath, sizeBytes: 4 })

    await removeOrphanedFonts(context)

    expect(listStoredFiles(context)).toEqual([])
    expect(await listDownloadedFonts(context.database)).toEqual([])
  })
})
