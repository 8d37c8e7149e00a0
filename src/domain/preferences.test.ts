import { createTestContext } from "@dev/testing/test-context"
import { DEFAULT_PREFERENCES, loadPreferences, savePreferences } from "./preferences"

test("loads the saved values", async () => {
  const context = await createTestContext()

  await savePreferences(context, { fontSize: 22, lineSpacing: 1.3, marginPt: 12 })

  expect(await loadPreferences(context)).toEqual({
    ...DEFAULT_PREFERENCES,
    fontSize: 22,
    lineSpacing: 1.3,
    marginPt: 12,
  })
})

test.each(["{not json", '"large"', "400"])("replaces only the corrupt value %s with its default", async (value) => {
  const context = await createTestContext()
  await savePreferences(context, { theme: "dark" })

  await context.database.runStatement("INSERT INTO preferences VALUES ('fontSize', ?)", [value])

  expect(await loadPreferences(context)).toEqual({ ...DEFAULT_PREFERENCES, theme: "dark" })
})
