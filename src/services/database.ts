import { createSerialQueue } from "./serial-queue"

export type SqlParameters = readonly (string | number | null)[]

export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>
  runStatement(sql: string, parameters?: SqlParameters): Promise<void>
  getRows<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]>
}

export interface Database extends SqlConnection {
  /** `operation` must use `transaction`: a call on the database waits for the transaction to end. */
  runTransaction<Result>(operation: (transaction: SqlConnection) => Promise<Result>): Promise<Result>
}

/** Serializes access to `connection`, so that a transaction never captures another caller's statement. */
export function createDatabase(connection: SqlConnection): Database {
  const enqueueOperation = createSerialQueue()

  return {
    executeScript: (sql) => enqueueOperation(() => connection.executeScript(sql)),
    runStatement: (sql, parameters) => enqueueOperation(() => connection.runStatement(sql, parameters)),
    getRows: (sql, parameters) => enqueueOperation(() => connection.getRows(sql, parameters)),
    runTransaction: (operation) =>
      enqueueOperation(async () => {
        await connection.executeScript("BEGIN IMMEDIATE")
        try {
          const result = await operation(connection)
          await connection.executeScript("COMMIT")
          return result
        } catch (error) {
          // After a full disk SQLite has already rolled back, and ROLLBACK would mask the cause.
          await connection.executeScript("ROLLBACK").catch(() => undefined)
          throw error
        }
      }),
  }
}
