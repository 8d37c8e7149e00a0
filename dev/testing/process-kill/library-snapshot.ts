import { readEpub } from "../exported-epub"
import { listStoredFiles } from "../fault-injection"
import type { TestContext } from "../test-context"

/** An export contains its creation time, which also changes its compressed size. */
const TIME_DEPENDENT_COLUMN_PATTERN = /_at$|^size_bytes$/

async function listRows({ database }: TestContext, table: string): Promise<unknown[]> {
  const rows = await database.getRows<object>(`SELECT * FROM ${table} ORDER BY 1, 2`)
  return rows.map((row) => Object.entries(row).filter(([column]) => !TIME_DEPENDENT_COLUMN_PATTERN.test(column)))
}

/** An export is described by its entries, whose checksums `readEpub` verifies. */
async function describeFile(context: TestContext, path: string): Promise<unknown> {
  const bytes = await context.fileStorage.readBytes(path)
  return path.includes("/exports/") ? (await readEpub(bytes)).paths : context.computeSha256(bytes)
}

/** Every table and file, without what depends on the time. */
export async function createLibrarySnapshot(context: TestContext): Promise<Record<string, unknown>> {
  const { database } = context
  const snapshot: Record<string, unknown> = { integrity: await database.getRows("PRAGMA integrity_check") }
  const tables = await database.getRows<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'")
  for (const { name } of tables) snapshot[name] = await listRows(context, name)
  for (const path of listStoredFiles(context)) snapshot[path] = await describeFile(context, path)
  return snapshot
}
