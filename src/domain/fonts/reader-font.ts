import type { FileStorage } from "@/services/file-storage"
import type { Font } from "./font-catalog"
import { FONT_FACES, type FontFace } from "./font-package"
import { type InstallContext, installFont } from "./install-font"

export interface ReaderFont {
  /** A CSS font-family value. */
  familyStack: string
  /** The @font-face rules that `familyStack` needs, with absolute URLs inside FONTS_DIRECTORY. */
  fontFaceCss: string
}

export const SYSTEM_READER_FONT: ReaderFont = { familyStack: "system-ui, sans-serif", fontFaceCss: "" }

interface ReaderFontContext extends InstallContext {
  /** A URI of the bundled package that FileStorage.copyFromUri accepts. */
  getBundledFontUri: (fontId: string) => Promise<string>
}

async function listInstalledFaces(fileStorage: FileStorage, directory: string): Promise<FontFace[]> {
  const fileNames = await fileStorage.listDirectory(directory)
  return FONT_FACES.filter((face) => fileNames.includes(face.fileName))
}

function getFontFaceCss(cssFamily: string, face: FontFace, uri: string): string {
  const source = `url(${JSON.stringify(uri)}) format("woff")`
  return `@font-face{font-family:${cssFamily};font-weight:${face.weight};font-style:${face.style};font-display:block;src:${source}}`
}

/**
 * The WebView cannot read the app bundle, so a bundled font is installed on first use. A font whose files are
 * unavailable gives the system font: a font problem never stops a book from opening.
 */
export async function loadReaderFont(context: ReaderFontContext, font: Font | null): Promise<ReaderFont> {
  if (!font?.localPath) return SYSTEM_READER_FONT
  const { fileStorage } = context
  const { localPath } = font
  try {
    let faces = await listInstalledFaces(fileStorage, localPath)
    if (faces.length === 0 && !font.proOnly) {
      const packageUri = await context.getBundledFontUri(font.id)
      await installFont(context, font, (packagePath) => fileStorage.copyFromUri(packageUri, packagePath))
      faces = await listInstalledFaces(fileStorage, localPath)
    }
    if (faces.length === 0) return SYSTEM_READER_FONT

    // The prefix keeps a book's own @font-face of the same family from replacing these faces.
    const cssFamily = `"twinleaf-${font.id}"`
    const rules = faces.map((face) =>
      getFontFaceCss(cssFamily, face, fileStorage.getUri(`${localPath}/${face.fileName}`)),
    )
    return { familyStack: `${cssFamily}, ${font.category}`, fontFaceCss: rules.join("\n") }
  } catch {
    return SYSTEM_READER_FONT
  }
}
