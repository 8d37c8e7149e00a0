import type { SqlConnection } from "@/services/database"

export async function listPreferenceValues(connection: SqlConnection): Promise<Record<string, unknown>> {
  const rows = await connection.getRows<{ name: string; value: string }>(
    "SELECT name, value FROM preferences WHERE json_valid(value)",
  )
  return Object.fromEntries(rows.map((row): [string, unknown] => [row.name, JSON.parse(row.value)]))
}

export async function savePreferenceValue(connection: SqlConnection, name: string, value: unknown): Promise<void> {
  await connection.runStatement("INSERT OR REPLACE INTO preferences (name, value) VALUES (?, ?)", [
    name,
    JSON.stringify(value),
  ])
}
