import type { Attributes } from "./content-tree"

const ROOT_OR_PARENT_PREFIX_PATTERN = /^\s*(?:\/(?!\/)|(?:\.\.\/)+)/
const STYLE_URL_PREFIX_PATTERN = /(url\(\s*["']?|@import\s*["'])(\/(?!\/)|(?:\.\.\/)+)/gi
const URL_ATTRIBUTE_PATTERN = /^(?:src|poster|data|(?:\w+:)?href)$/i
const PARENT_PREFIX = "../"

/**
 * In an archive, "/" and any surplus "../" both stop at the publication's root. The reader loads resources from a
 * directory of the device, where they would not.
 */
function convertPrefix(basePath: string, prefix: string): string {
  const depth = basePath.split("/").length - 1
  const parentCount = prefix === "/" ? depth : prefix.length / PARENT_PREFIX.length
  return PARENT_PREFIX.repeat(Math.min(parentCount, depth))
}

/** Makes each URL of the CSS at `basePath` relative, without leaving the publication. */
export function confineStyleUrls(basePath: string, css: string): string {
  return css.replace(
    STYLE_URL_PREFIX_PATTERN,
    (_, opening: string, prefix: string) => opening + convertPrefix(basePath, prefix),
  )
}

/** Like `confineStyleUrls`, for an element of the document at `basePath`. Changes `attributes` in place. */
export function confineAttributeUrls(basePath: string, attributes: Attributes): void {
  for (const name in attributes) {
    const value = attributes[name] ?? ""
    if (!value.includes("/")) continue
    if (name === "style") attributes[name] = confineStyleUrls(basePath, value)
    else if (URL_ATTRIBUTE_PATTERN.test(name)) {
      attributes[name] = value.replace(ROOT_OR_PARENT_PREFIX_PATTERN, (prefix) =>
        convertPrefix(basePath, prefix.trim()),
      )
    }
  }
}
