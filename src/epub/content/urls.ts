const SCHEME_PATTERN = /^([^/?#:]*):/
const LINK_SCHEMES = new Set(["ftp", "http", "https", "mailto", "tel"])
const INVALID_URL_CHARACTER_PATTERN = /[\s"<>[\]^`{|}]|%(?![\da-f]{2})/gi

function cleanUrl(url: string): string {
  // URL parsers ignore tabs and newlines, and read a backslash as a slash.
  return url
    .replace(/[\t\n]/g, "")
    .trim()
    .replace(/\\/g, "/")
}

function encodeInvalidCharacters(url: string): string {
  const encoded = url.replace(INVALID_URL_CHARACTER_PATTERN, encodeURIComponent)
  const fragmentStart = encoded.indexOf("#") + 1
  return encoded.slice(0, fragmentStart) + encoded.slice(fragmentStart).replaceAll("#", "%23")
}

/** Returns a valid URL, or null if following the link could run code or open a local file. */
export function normalizeLinkUrl(value: string): string | null {
  const url = cleanUrl(value)
  const scheme = SCHEME_PATTERN.exec(url)?.[1]
  if (scheme !== undefined && !LINK_SCHEMES.has(scheme.toLowerCase())) return null
  return encodeInvalidCharacters(url.startsWith("//") ? `https:${url}` : url)
}

/** Returns a valid URL, or null unless the resource is inside the book. */
export function normalizeResourceUrl(value: string): string | null {
  const url = cleanUrl(value)
  if (/^data:(?:image|font|application)\//i.test(url)) return url.replace(/ /g, "%20")
  if (url === "" || url.startsWith("//") || SCHEME_PATTERN.test(url)) return null
  return encodeInvalidCharacters(url)
}
