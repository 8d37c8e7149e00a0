export const XHTML_MEDIA_TYPE = "application/xhtml+xml"
export const CSS_MEDIA_TYPE = "text/css"
export const SVG_MEDIA_TYPE = "image/svg+xml"

const MEDIA_TYPES_BY_EXTENSION = new Map(
  Object.entries({
    css: CSS_MEDIA_TYPE,
    gif: "image/gif",
    jpeg: "image/jpeg",
    jpg: "image/jpeg",
    png: "image/png",
    svg: SVG_MEDIA_TYPE,
    webp: "image/webp",
    otf: "font/otf",
    ttf: "font/ttf",
    woff: "font/woff",
    woff2: "font/woff2",
    mp3: "audio/mpeg",
    m4a: "audio/mp4",
    mp4: "video/mp4",
    webm: "video/webm",
    vtt: "text/vtt",
  }),
)

const IMAGE_SIGNATURES = { "image/jpeg": "\xff\xd8", "image/png": "\x89PNG", "image/gif": "GIF8", "image/webp": "RIFF" }

/** The extension comes first, because declared media types are wrong more often. */
export function getMediaType(path: string, declaredMediaType = ""): string {
  const extension = /\.(\w+)$/.exec(path)?.[1]?.toLowerCase() ?? ""
  const isDeclarationValid = /^[\w.+-]+\/[\w.+-]+$/.test(declaredMediaType)
  return (
    MEDIA_TYPES_BY_EXTENSION.get(extension) ?? (isDeclarationValid ? declaredMediaType : "application/octet-stream")
  )
}

/** `header` is the start of an image file. */
export function detectImageType(header: Uint8Array): string | undefined {
  const signature = String.fromCharCode(...header.subarray(0, 4))
  return Object.entries(IMAGE_SIGNATURES).find(([, prefix]) => signature.startsWith(prefix))?.[0]
}
