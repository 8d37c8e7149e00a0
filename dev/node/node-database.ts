import sqlite from "node-sqlite3-wasm"
import type { SqlConnection } from "@/services/database"

export interface NodeSqlConnection extends SqlConnection {
  close(): void
}

/** Real SQLite under Node. Without `filePath` the database is in memory. */
export function openNodeConnection(filePath?: string): NodeSqlConnection {
  const database = new sqlite.Database(filePath)
  // This build has no shared memory, so WAL requires exclusive locking.
  database.exec("PRAGMA locking_mode = EXCLUSIVE")
  return {
    executeScript: async (sql) => database.exec(sql),
    runStatement: async (sql, parameters = []) => void database.run(sql, [...parameters]),
    getRows: async <Row>(sql: string, parameters: readonly (string | number | null)[] = []) =>
      database.all(sql, [...parameters]) as Row[],
    close: () => database.close(),
  }
}
