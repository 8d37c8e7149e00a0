import sqlite from "node-sqlite3-wasm"
import type { SqlConnection, SqlParameters } from "@/services/database"

export interface NodeSqlConnection extends SqlConnection {
  close(): void
}

/** Real SQLite under Node. Without `filePath` the database is in memory. */
export function openNodeConnection(filePath?: string): NodeSqlConnection {
  const database = new sqlite.Database(filePath)
  // This build has no shared memory, so WAL requires exclusive locking.
  database.exec("PRAGMA locking_mode = EXCLUSIVE")
  // In WebAssembly, preparing a short statement costs more than running it.
  const statements = new Map<string, sqlite.Statement>()

  function withStatement<Result>(sql: string, run: (statement: sqlite.Statement) => Result): Result {
    const statement = statements.get(sql) ?? database.prepare(sql)
    statements.set(sql, statement)
    try {
      return run(statement)
    } catch (error) {
      // The binding cannot reuse a statement that failed, and `finalize` throws its error again.
      statements.delete(sql)
      statement.finalize()
      throw error
    }
  }

  return {
    executeScript: async (sql) => database.exec(sql),
    runStatement: async (sql, parameters = []) =>
      void withStatement(sql, (statement) => statement.run([...parameters])),
    getRows: async <Row>(sql: string, parameters: SqlParameters = []) =>
      withStatement(sql, (statement) => statement.all([...parameters])) as Row[],
    close() {
      for (const statement of statements.values()) statement.finalize()
      database.close()
    },
  }
}
