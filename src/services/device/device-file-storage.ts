import { Directory, File, FileMode, Paths } from "expo-file-system"
import type { FileStorage } from "../file-storage"
import { getContentDocuments, isContentUri } from "./content-documents"
import { resolveFileUri } from "./file-uri"

function getUri(path: string): string {
  return resolveFileUri(Paths.document.uri, path)
}

function findEntry(path: string): File | Directory | null {
  const uri = getUri(path)
  const { exists, isDirectory } = Paths.info(uri)
  if (!exists) return null
  return isDirectory ? new Directory(uri) : new File(uri)
}

/** Creates the parent directories of `path`, deletes whatever is at `path`, and returns its URI. */
export function prepareDestination(path: string): string {
  const parentPath = path.split("/").slice(0, -1).join("/")
  new Directory(getUri(parentPath)).create({ intermediates: true, idempotent: true })
  findEntry(path)?.delete()
  return getUri(path)
}

export const deviceFileStorage: FileStorage = {
  getUri,

  hasFile: async (path) => new File(getUri(path)).exists,

  async listDirectory(directory) {
    const entry = findEntry(directory)
    return entry instanceof Directory ? entry.list().map(({ name }) => name) : []
  },

  readBytes: async (path) => new File(getUri(path)).bytes(),

  writeFile: async (path, content) => new File(prepareDestination(path)).write(content),

  async openReader(path) {
    const file = new File(getUri(path))
    const handle = file.open(FileMode.ReadOnly)
    return {
      sizeBytes: file.size,
      async readBytes(offset, length) {
        handle.offset = offset
        return handle.readBytes(length)
      },
      close: async () => handle.close(),
    }
  },

  async openWriter(path) {
    const file = new File(prepareDestination(path))
    file.create()
    const handle = file.open(FileMode.WriteOnly)
    return {
      writeBytes: async (chunk) => handle.writeBytes(chunk),
      close: async () => handle.close(),
    }
  },

  async copyFromUri(sourceUri, path) {
    const destinationUri = prepareDestination(path)
    if (isContentUri(sourceUri)) await getContentDocuments().copyContent(sourceUri, destinationUri)
    else await new File(sourceUri).copy(new File(destinationUri))
  },

  async movePath(sourcePath, destinationPath) {
    const source = findEntry(sourcePath)
    if (source === null) throw new Error("sourcePath does not exist")
    const destinationUri = prepareDestination(destinationPath)
    await source.move(source instanceof Directory ? new Directory(destinationUri) : new File(destinationUri))
  },

  deletePath: async (path) => findEntry(path)?.delete(),

  getAvailableBytes: async () => Paths.availableDiskSpace,
}
