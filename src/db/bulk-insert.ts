import type { YieldIfDue } from "@/epub/time-slicing"
import type { SqlConnection, SqlParameters } from "@/services/database"

/** Bounds the time that one statement spends in JSON.stringify and holds the connection. */
const MAX_BATCH_LENGTH = 128 * 1024

/**
 * Runs `sql` once per batch of rows, several times faster than once per row. Its last parameter is a JSON array
 * of the rows, for `json_each`.
 */
export async function insertRows(
  connection: SqlConnection,
  { sql, parameters, rows }: { sql: string; parameters: SqlParameters; rows: unknown[] },
  yieldIfDue: YieldIfDue,
): Promise<void> {
  let batch: string[] = []
  let batchLength = 0
  for (const [index, row] of rows.entries()) {
    const json = JSON.stringify(row)
    batch.push(json)
    batchLength += json.length
    if (batchLength < MAX_BATCH_LENGTH && index < rows.length - 1) continue
    await connection.runStatement(sql, [...parameters, `[${batch.join(",")}]`])
    await yieldIfDue()
    batch = []
    batchLength = 0
  }
}
