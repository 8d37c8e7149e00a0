import { exec } from "node:child_process"
import fs from "node:fs/promises"
import { tmpdir } from "node:os"
import { basename, join } from "node:path"
import { promisify } from "node:util"
import { gunzip } from "node:zlib"
import { parseTar } from "nanotar"
import type { FontSource } from "./font-sources"

/** The files of a source package by base name, e.g. "Lora_400Regular.ttf". */
export type SourceFiles = Map<string, Buffer>

/** Fetches the pinned tarball through npm, which verifies and caches it. */
export async function fetchSourceFiles(source: FontSource): Promise<SourceFiles> {
  const workingDirectory = await fs.mkdtemp(join(tmpdir(), "twinleaf-font-"))
  try {
    const command = `npm pack @expo-google-fonts/${source.id}@${source.version} --prefer-offline --loglevel=error`
    const { stdout } = await promisify(exec)(command, { cwd: workingDirectory })
    const tarball = await promisify(gunzip)(await fs.readFile(join(workingDirectory, stdout.trim())))
    const files: SourceFiles = new Map()
    for (const { name, data } of parseTar(tarball)) {
      if (data) files.set(basename(name), Buffer.from(data.buffer, data.byteOffset, data.byteLength))
    }
    return files
  } finally {
    await fs.rm(workingDirectory, { recursive: true, force: true })
  }
}
