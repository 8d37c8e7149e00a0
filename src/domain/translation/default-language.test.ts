import { createTestContext } from "@dev/testing/test-context"
import { savePreferences } from "../preferences"
import { resolveDefaultTargetLang } from "./default-language"

test.each([
  [["de-AT"], "de"],
  [["zh-TW"], "zh-Hant"],
  [["zh-Hans-CN"], "zh-Hans"],
  [["gd-GB", "fr-FR"], "fr"],
  [["gd-GB"], "en"],
])("resolves the device languages %j to %s", async (deviceTags, expectedTag) => {
  const context = await createTestContext({ getDeviceLanguages: () => deviceTags })

  expect(await resolveDefaultTargetLang(context)).toBe(expectedTag)
})

test("prefers the user's choice to the device language", async () => {
  const context = await createTestContext()
  await savePreferences(context, { defaultTargetLang: "ja" })

  expect(await resolveDefaultTargetLang(context)).toBe("ja")
})

test("uses the device language when the engine is unavailable", async () => {
  const context = await createTestContext({ getDeviceLanguages: () => ["it-IT"] })
  context.translationEngine.getSupportedLanguages = () => Promise.reject(new Error("unavailable"))

  expect(await resolveDefaultTargetLang(context)).toBe("it")
})
