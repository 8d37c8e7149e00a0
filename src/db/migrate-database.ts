import type { Database } from "@/services/database"
import { LIBRARY_MIGRATION } from "./migrations/001-library"
import { READING_TOOLS_MIGRATION } from "./migrations/002-reading-tools"

/** `PRAGMA user_version` counts the applied entries. A released entry never changes. */
const MIGRATIONS = [LIBRARY_MIGRATION, READING_TOOLS_MIGRATION]

export async function migrateDatabase(database: Database): Promise<void> {
  await database.executeScript("PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA foreign_keys = ON")
  const [row] = await database.getRows<{ user_version: number }>("PRAGMA user_version")
  const storedVersion = row?.user_version ?? 0
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(`user_version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}`)
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${migration}; PRAGMA user_version = ${index + 1}`),
    )
  }
}
