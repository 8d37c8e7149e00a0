import { normalizeResourceUrl } from "./urls"

const URL_PATTERN = /url\(\s*(?:"([^"]*)"|'([^']*)'|([^()]*))\s*\)/gi
const REMOTE_IMPORT_PATTERN = /@import\s*(?:url\(\s*)?["']?\s*(?:[a-z]+:|\/\/)[^\s)"']*[^;]*;?/gi
const MARKUP_DELIMITER_PATTERN = /<!\[CDATA\[|\]\]>|<!--|-->/g
const SOURCE_LAYOUT_PATTERN =
  /(?:^|;)\s*(?:-[a-z]+-)?(?:direction|unicode-bidi|writing-mode|text-orientation|text-combine[a-z-]*)\s*:[^;]*/gi

export function removeRemoteUrls(css: string): string {
  if (!css.includes("(")) return css
  return css.replace(URL_PATTERN, (match, doubleQuoted?: string, singleQuoted?: string, unquoted?: string) =>
    normalizeResourceUrl(doubleQuoted ?? singleQuoted ?? unquoted ?? "") === null ? "none" : match,
  )
}

/** Direction and writing mode are removed because they follow the target language. */
export function normalizeStyleAttribute(style: string): string {
  return removeRemoteUrls(style)
    .replace(SOURCE_LAYOUT_PATTERN, "")
    .replace(/^[\s;]+/, "")
}

/** The result has no `<`, `&` or `]]>`, so XML and HTML read it alike without escaping. */
export function normalizeStyleElement(css: string): string {
  const unwrapped = css.replace(MARKUP_DELIMITER_PATTERN, "")
  // The URL of an @namespace rule is an identifier, and is never requested.
  const withNamespaceStrings = unwrapped.replace(/(@namespace[^;(]*)url\(\s*["']?([^"')]*)["']?\s*\)/gi, '$1"$2"')
  return removeRemoteUrls(withNamespaceStrings.replace(REMOTE_IMPORT_PATTERN, ""))
    .replace(/</g, "\\3c ")
    .replace(/&/g, "\\26 ")
    .replace(/\]\]>/g, "]] >")
}
