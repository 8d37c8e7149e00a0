const URL_SCHEME_PATTERN = /^(?:[a-z][a-z\d+.-]*:|\/\/)/i

interface ResolvedHref {
  /** Decoded, from the root of the publication. */
  path: string
  fragment: string | null
}

/** The result has no empty, "." or ".." segment, so it cannot leave the directory that it is appended to. */
export function normalizePath(path: string): string {
  const segments: string[] = []
  for (const segment of path.split(/[/\\]/)) {
    if (segment === "..") segments.pop()
    else if (segment !== "" && segment !== ".") segments.push(segment)
  }
  return segments.join("/")
}

/** Includes the trailing slash; empty at the root. */
export function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf("/") + 1)
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1)
}

function decodePercentEscapes(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes)
    } catch {
      // Not UTF-8: older authoring tools escape Latin-1 bytes.
      return escapes.replace(/%(..)/g, (_, hex: string) => String.fromCharCode(Number.parseInt(hex, 16)))
    }
  })
}

/** Equal for paths that differ only in percent-encoding, Unicode normalization or case. */
export function getPathKey(path: string): string {
  return decodePercentEscapes(path).normalize("NFC").toLowerCase()
}

/** Resolves `href` as written in the document at `basePath`. Null for a URL outside the publication. */
export function resolveHref(basePath: string, href: string): ResolvedHref | null {
  const reference = href.trim()
  if (URL_SCHEME_PATTERN.test(reference)) return null
  const [, encodedPath = "", encodedFragment] = /^([^?#]*)[^#]*(?:#(.*))?/.exec(reference) ?? []
  const fragment = encodedFragment ? decodePercentEscapes(encodedFragment) : null
  if (encodedPath === "") return { path: basePath, fragment }
  const directory = encodedPath.startsWith("/") ? "" : getDirectory(basePath)
  return { path: normalizePath(directory + decodePercentEscapes(encodedPath)), fragment }
}
