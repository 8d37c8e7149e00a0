import { openDatabaseAsync } from "expo-sqlite"
import { createDatabase, type Database } from "../database"

const DATABASE_NAME = "twinleaf.db"

export async function openDeviceDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_NAME)
  return createDatabase({
    executeScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await connection.runAsync(sql, [...parameters])
    },
    getRows: (sql, parameters = []) => connection.getAllAsync(sql, [...parameters]),
  })
}
