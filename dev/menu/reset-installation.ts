import { reloadAppAsync } from "expo"
import { Platform } from "react-native"
import type { Runtime } from "@/domain/runtime"
import { BOOK_ARCHIVES_DIRECTORY, CONTENT_DIRECTORY } from "@/domain/storage-paths"

/** Drops every table and file, and restarts, which leaves a fresh install. */
export async function resetInstallation({ database, fileStorage }: Runtime): Promise<void> {
  const tables = await database.getRows<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'")
  const statements = tables.map(({ name }) => `DROP TABLE "${name}"`)
  await database.executeScript(["PRAGMA foreign_keys = OFF", ...statements, "PRAGMA user_version = 0"].join(";"))
  await fileStorage.deletePath(CONTENT_DIRECTORY)
  await fileStorage.deletePath(BOOK_ARCHIVES_DIRECTORY)
  if (Platform.OS !== "web") return reloadAppAsync()
  localStorage.clear()
  location.assign("/")
}
