import fs from "node:fs"
import { join } from "node:path"
import { createDatabase } from "@/services/database"
import type { Services } from "@/services/services"
import { type NodeSqlConnection, openNodeConnection } from "../node/node-database"
import { NodeFileStorage } from "../node/node-file-storage"

interface LibraryDirectory extends Pick<Services, "database" | "fileStorage"> {
  connection: NodeSqlConnection
}

/** A library that outlives its process: `library.db` and `files/` in `directory`. */
export function openLibraryDirectory(directory: string): LibraryDirectory {
  const databasePath = join(directory, "library.db")
  const fileStorage = new NodeFileStorage(join(directory, "files"))
  fs.mkdirSync(fileStorage.rootDirectory, { recursive: true })
  // This SQLite build locks with a directory. A phone uses file locks, which end with their process.
  fs.rmSync(`${databasePath}.lock`, { recursive: true, force: true })
  const connection = openNodeConnection(databasePath)
  return { connection, database: createDatabase(connection), fileStorage }
}
