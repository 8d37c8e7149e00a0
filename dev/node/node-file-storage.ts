import fs from "node:fs/promises"
import { dirname, join } from "node:path"
import { fileURLToPath, pathToFileURL } from "node:url"
import type { FileReader, FileStorage, FileWriter } from "@/services/file-storage"

export class NodeFileStorage implements FileStorage {
  constructor(readonly rootDirectory: string) {}

  getUri(path: string): string {
    return pathToFileURL(this.resolvePath(path)).href
  }

  async hasFile(path: string): Promise<boolean> {
    const stats = await fs.stat(this.resolvePath(path)).catch(() => null)
    return stats?.isFile() ?? false
  }

  listDirectory(directory: string): Promise<string[]> {
    return fs.readdir(this.resolvePath(directory)).catch(() => [])
  }

  async readBytes(path: string): Promise<Uint8Array> {
    const buffer = await fs.readFile(this.resolvePath(path))
    return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength)
  }

  async writeFile(path: string, content: Uint8Array | string): Promise<void> {
    await fs.writeFile(await this.prepareDestination(path), content)
  }

  async openReader(path: string): Promise<FileReader> {
    const handle = await fs.open(this.resolvePath(path))
    return {
      sizeBytes: (await handle.stat()).size,
      async readBytes(offset, length) {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset)
        return buffer.subarray(0, bytesRead)
      },
      close: () => handle.close(),
    }
  }

  async openWriter(path: string): Promise<FileWriter> {
    const handle = await fs.open(await this.prepareDestination(path), "w")
    return { writeBytes: (chunk) => handle.appendFile(chunk), close: () => handle.close() }
  }

  async copyFromUri(sourceUri: string, path: string): Promise<void> {
    await fs.copyFile(fileURLToPath(sourceUri), await this.prepareDestination(path))
  }

  async movePath(sourcePath: string, destinationPath: string): Promise<void> {
    await this.deletePath(destinationPath)
    await fs.rename(this.resolvePath(sourcePath), await this.prepareDestination(destinationPath))
  }

  deletePath(path: string): Promise<void> {
    return fs.rm(this.resolvePath(path), { recursive: true, force: true })
  }

  async getAvailableBytes(): Promise<number> {
    const { bavail, bsize } = await fs.statfs(this.rootDirectory)
    return bavail * bsize
  }

  private resolvePath(path: string): string {
    return join(this.rootDirectory, path)
  }

  private async prepareDestination(path: string): Promise<string> {
    const destination = this.resolvePath(path)
    await fs.mkdir(dirname(destination), { recursive: true })
    return destination
  }
}
