import type { FileReader, FileStorage, FileWriter } from "@/services/file-storage"

const FILE_CACHE_NAME = "stored-files"

const MEDIA_TYPES: Record<string, string> = {
  html: "text/html",
  css: "text/css",
  js: "text/javascript",
  svg: "image/svg+xml",
}

async function startFileServer(): Promise<void> {
  const { serviceWorker } = navigator
  await serviceWorker.register("/file-server-worker.js")
  const registration = await serviceWorker.ready
  if (serviceWorker.controller) return
  const controllerChange = new Promise((resolve) => serviceWorker.addEventListener("controllerchange", resolve))
  registration.active?.postMessage("claim")
  await controllerChange
}

/** Keeps files in Cache Storage, where they survive a reload and public/file-server-worker.js serves them. */
export class BrowserFileStorage implements FileStorage {
  /** Replaces the browser's estimate, to show the low-storage warning. */
  availableBytes: number | null = null

  private constructor(private readonly cache: Cache) {}

  static async open(): Promise<BrowserFileStorage> {
    await startFileServer()
    return new BrowserFileStorage(await caches.open(FILE_CACHE_NAME))
  }

  getUri(path: string): string {
    return `${location.origin}/stored-files/${path.split("/").map(encodeURIComponent).join("/")}`
  }

  async hasFile(path: string): Promise<boolean> {
    return (await this.cache.match(this.getUri(path))) !== undefined
  }

  async listDirectory(directory: string): Promise<string[]> {
    const paths = await this.listTree(directory)
    return [...new Set(paths.flatMap((path) => path.slice(directory.length).split("/").slice(1, 2)))]
  }

  async readBytes(path: string): Promise<Uint8Array> {
    return new Uint8Array(await (await this.readBlob(path)).arrayBuffer())
  }

  writeFile(path: string, content: Uint8Array | string): Promise<void> {
    return this.writeBlob(path, new Blob([content as BlobPart]))
  }

  async openReader(path: string): Promise<FileReader> {
    const blob = await this.readBlob(path)
    return {
      sizeBytes: blob.size,
      readBytes: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: () => Promise.resolve(),
    }
  }

  async openWriter(path: string): Promise<FileWriter> {
    const chunks: BlobPart[] = []
    return {
      writeBytes: async (chunk) => void chunks.push(chunk.slice()),
      close: () => this.writeBlob(path, new Blob(chunks)),
    }
  }

  async copyFromUri(sourceUri: string, path: string): Promise<void> {
    const response = await fetch(sourceUri)
    if (!response.ok) throw new Error(`sourceUri responded with status ${response.status}`)
    await this.writeBlob(path, await response.blob())
  }

  async movePath(sourcePath: string, destinationPath: string): Promise<void> {
    await this.deletePath(destinationPath)
    const paths = await this.listTree(sourcePath)
    await Promise.all(
      paths.map(async (path) =>
        this.writeBlob(destinationPath + path.slice(sourcePath.length), await this.readBlob(path)),
      ),
    )
    await this.deletePath(sourcePath)
  }

  async deletePath(path: string): Promise<void> {
    const paths = await this.listTree(path)
    await Promise.all(paths.map((filePath) => this.cache.delete(this.getUri(filePath))))
  }

  async getAvailableBytes(): Promise<number> {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate()
    return this.availableBytes ?? quota - usage
  }

  /** `root` itself when it is a file, and every file below it. */
  private async listTree(root: string): Promise<string[]> {
    const prefixLength = this.getUri("").length
    const paths = (await this.cache.keys()).map(({ url }) => decodeURIComponent(url.slice(prefixLength)))
    return paths.filter((path) => path === root || path.startsWith(`${root}/`))
  }

  private async readBlob(path: string): Promise<Blob> {
    const response = await this.cache.match(this.getUri(path))
    if (!response) throw new Error(`path ${path} does not exist`)
    return response.blob()
  }

  private writeBlob(path: string, blob: Blob): Promise<void> {
    const mediaType = MEDIA_TYPES[path.split(".").pop()?.toLowerCase() ?? ""] ?? "application/octet-stream"
    return this.cache.put(this.getUri(path), new Response(blob, { headers: { "Content-Type": mediaType } }))
  }
}
