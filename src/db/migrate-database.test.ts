import { openNodeConnection } from "@dev/node/node-database"
import { createDatabase } from "@/services/database"
import { migrateDatabase } from "./migrate-database"

test("keeps stored rows when it runs again", async () => {
  const database = createDatabase(openNodeConnection())
  await migrateDatabase(database)
  await database.runStatement("UPDATE counters SET free_exports_used = 2")

  await migrateDatabase(database)

  expect(await database.getRows("SELECT free_exports_used FROM counters")).toEqual([{ free_exports_used: 2 }])
})

test("enforces foreign keys", async () => {
  const database = createDatabase(openNodeConnection())
  await migrateDatabase(database)

  const insertion = database.runStatement("INSERT INTO labels (book_id, original_text) VALUES ('missing', 'Titre')")

  await expect(insertion).rejects.toThrow("FOREIGN KEY")
})

test("rejects a database written by a later release", async () => {
  const database = createDatabase(openNodeConnection())
  await database.executeScript("PRAGMA user_version = 99")

  await expect(migrateDatabase(database)).rejects.toThrow("user_version 99")
})
