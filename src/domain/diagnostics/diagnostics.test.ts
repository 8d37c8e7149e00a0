import { createTestContext, listRecordedEvents } from "@dev/testing/test-context"
import { savePreferences } from "../preferences"
import { reportCrash } from "./crash-report"

test("sends an event by default", async () => {
  const context = await createTestContext()

  context.diagnostics.recordEvent({ name: "book_imported" })

  expect(await listRecordedEvents(context)).toEqual([{ name: "book_imported" }])
})

test("sends neither events nor crash reports after an opt-out", async () => {
  const context = await createTestContext()
  await savePreferences(context, { isDiagnosticsEnabled: false })

  context.diagnostics.recordEvent({ name: "book_imported" })
  context.services.diagnostics.emitUncaughtError(new Error("failure"))

  expect(await listRecordedEvents(context)).toEqual([])
})

test("discards the events that were recorded before an opt-out", async () => {
  const context = await createTestContext()
  context.diagnostics.recordEvent({ name: "book_imported" })

  await savePreferences(context, { isDiagnosticsEnabled: false })

  expect(await listRecordedEvents(context)).toEqual([])
})

test("sends nothing when the preference cannot be read", async () => {
  const context = await createTestContext()
  await context.database.executeScript("DROP TABLE preferences")

  context.diagnostics.recordEvent({ name: "book_imported" })

  expect(await listRecordedEvents(context)).toEqual([])
})

test("reduces an uncaught error to its class and stack positions", async () => {
  const context = await createTestContext()
  const error = new TypeError("Madame Bovary\n    at Jean:3:16")
  error.stack = `TypeError: ${error.message}\n    at render (address at main.jsbundle:1:5120)\n    at map (native)`

  context.services.diagnostics.emitUncaughtError(error)

  expect(await listRecordedEvents(context)).toEqual([
    { name: "crash", source: "global_handler", errorClass: "TypeError", stack: [{ line: 1, column: 5120 }] },
  ])
})

test.each([
  ["a custom name", Object.assign(new Error(), { name: "Madame Bovary", stack: undefined })],
  ["a thrown string", "Madame Bovary"],
])('reports %s as the class "other"', async (_description, error) => {
  const context = await createTestContext()

  reportCrash(context, "error_boundary", error)

  expect(await listRecordedEvents(context)).toEqual([
    { name: "crash", source: "error_boundary", errorClass: "other", stack: [] },
  ])
})
