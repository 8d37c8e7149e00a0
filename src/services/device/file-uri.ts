/**
 * Encodes each component itself: expo-file-system leaves "[", "]" and "|" as they are, and java.net.URI rejects them.
 * Throws when `path` would leave `rootUri`.
 */
export function resolveFileUri(rootUri: string, path: string): string {
  const components = path.split("/").filter((component) => component !== "")
  if (components.includes("..")) throw new Error('path must not contain a ".." component')
  return [rootUri.replace(/\/$/, ""), ...components.map(encodeURIComponent)].join("/")
}

/** Whether both URIs name one file. Fragments are ignored, as is the "/private" alias of an iOS container. */
export function isSameFileUri(firstUri: string, secondUri: string): boolean {
  return normalizeFileUri(firstUri) === normalizeFileUri(secondUri)
}

export function isFileInDirectory(fileUri: string, directoryUri: string): boolean {
  return isSameFileUri(fileUri.slice(0, fileUri.lastIndexOf("/")), directoryUri)
}

function normalizeFileUri(uri: string): string {
  return uri.replace(/\/?(#.*)?$/, "").replace("file:///private/", "file:///")
}
