import { getDirectory } from "../archive/paths"

/** EPUB forbids these in file names, and reading systems disagree about how to decode "#" and "%". */
const FORBIDDEN_NAME_PATTERN = /["*:<>?\\|#%\p{Cc}\p{Co}]|\.(?=\/|$)/gu

/** The archive path in the export of the source's entry at `path`. */
export function getOutputPath(path: string): string {
  return path.replace(FORBIDDEN_NAME_PATTERN, (character) => `_${character.codePointAt(0)?.toString(16)}`)
}

/** The URL of the source's entry at `targetPath`, as seen from the one at `basePath`. */
export function createRelativeHref(basePath: string, targetPath: string, fragment: string | null = null): string {
  const baseNames = getOutputPath(basePath).split("/").slice(0, -1)
  const targetNames = getOutputPath(targetPath).split("/")
  while (baseNames.length > 0 && targetNames.length > 1 && baseNames[0] === targetNames[0]) {
    baseNames.shift()
    targetNames.shift()
  }
  const href = "../".repeat(baseNames.length) + encodeURI(targetNames.join("/"))
  return fragment ? `${href}#${encodeFragment(fragment)}` : href
}

export function encodeFragment(fragment: string): string {
  return encodeURI(fragment).replace(/#/g, "%23")
}

/** `fileName` beside `siblingPath`, numbered if `isTaken` reports a collision. */
export function findUnusedPath(siblingPath: string, fileName: string, isTaken: (path: string) => boolean): string {
  const directory = getDirectory(siblingPath)
  for (let index = 0; ; index++) {
    const path = directory + (index === 0 ? fileName : fileName.replace(".", `-${index}.`))
    if (!isTaken(path)) return path
  }
}
