import { openNodeConnection } from "@dev/node/node-database"
import { createDatabase } from "./database"

async function createNumberDatabase() {
  const database = createDatabase(openNodeConnection())
  await database.executeScript("CREATE TABLE numbers (value INTEGER)")
  return database
}

function runFailingTransaction(database) {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement("INSERT INTO numbers VALUES (1)")
    throw new Error("operation failed")
  })
}

test("rolls back a transaction whose operation rejects", async () => {
  const database = await createNumberDatabase()

  await expect(runFailingTransaction(database)).rejects.toThrow("operation failed")

  expect(await database.getRows("SELECT value FROM numbers")).toEqual([])
})

test("keeps a concurrent statement out of a transaction", async () => {
  const database = await createNumberDatabase()

  await Promise.allSettled([runFailingTransaction(database), database.runStatement("INSERT INTO numbers VALUES (2)")])

  expect(await database.getRows("SELECT value FROM numbers")).toEqual([{ value: 2 }])
})
