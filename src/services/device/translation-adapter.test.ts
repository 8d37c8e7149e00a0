import { FakeAppState } from "@dev/fakes/fake-app-state"
import { POLL_INTERVAL_MS } from "./installation-poller"
import { TranslationAdapter } from "./translation-adapter"

const createNativeError = (code) => Object.assign(new Error("native failure"), { code })

function createSubject(status = "installed") {
  const nativeModule = {
    getSupportedLanguages: async () => ["de-Latn-DE", "en-Latn-GB", "en-Latn-US", "fr-Latn-FR"],
    getStatus: jest.fn(async () => status),
    requestDownload: jest.fn(async () => {}),
    translateBatch: jest.fn(async (texts, sourceTag, targetTag) =>
      texts.map((text) => `${sourceTag} ${targetTag} ${text}`),
    ),
  }
  const appState = new FakeAppState()
  const engine = new TranslationAdapter(nativeModule, "apple", appState)
  const installedListener = jest.fn()
  engine.onLanguageInstalled(installedListener)
  return { engine, nativeModule, appState, installedListener }
}

/** Resolves with the translations, or with the code of the error. */
async function settleBatch(engine, targetLang = "en") {
  const result = engine.translateBatch(["Bonjour"], "fr", targetLang).catch(({ code }) => code)
  await jest.advanceTimersByTimeAsync(1000)
  return result
}

beforeEach(() => jest.useFakeTimers())

describe("languages", () => {
  it("lists regional variants as one language", async () => {
    expect(await createSubject().engine.getSupportedLanguages()).toEqual(["de", "en", "fr"])
  })

  it.each([
    ["fr", "th"],
    ["fr", "fr-CA"],
  ])("does not support %s to %s", async (sourceLang, targetLang) => {
    expect(await createSubject().engine.isPairSupported(sourceLang, targetLang)).toBe(false)
  })
})

describe("translateBatch", () => {
  it("passes the engine's own tags", async () => {
    expect(await settleBatch(createSubject().engine)).toEqual(["fr-Latn-FR en-Latn-US Bonjour"])
  })

  it("rejects an unknown language as unsupported_pair", async () => {
    expect(await settleBatch(createSubject().engine, "th")).toBe("unsupported_pair")
  })

  it("rejects a missing language without a native call, which would open the download sheet", async () => {
    const { engine, nativeModule } = createSubject("downloadable")
    expect(await settleBatch(engine)).toBe("language_not_installed")
    expect(nativeModule.translateBatch).not.toHaveBeenCalled()
  })

  it("attributes a failure to a language that was removed during the call", async () => {
    const { engine, nativeModule } = createSubject("downloadable")
    nativeModule.getStatus.mockResolvedValueOnce("installed")
    nativeModule.translateBatch.mockRejectedValue(createNativeError("ERR_UNEXPECTED"))
    expect(await settleBatch(engine)).toBe("language_not_installed")
  })

  it("retries one transient failure", async () => {
    const { engine, nativeModule } = createSubject()
    nativeModule.translateBatch.mockRejectedValueOnce(createNativeError("ERR_TRANSLATION_FAILED"))
    expect(await settleBatch(engine)).toHaveLength(1)
  })

  it.each([
    ["ERR_TRANSLATION_FAILED", true, "engine_failure"],
    ["ERR_TRANSLATION_FAILED", false, "interrupted"],
    ["ERR_CANCELLED", true, "interrupted"],
  ])("maps %s with isForeground %s to %s", async (nativeCode, isForeground, expectedCode) => {
    const { engine, nativeModule, appState } = createSubject()
    appState.configure({ isForeground })
    nativeModule.translateBatch.mockRejectedValue(createNativeError(nativeCode))
    expect(await settleBatch(engine)).toBe(expectedCode)
  })

  it("starts no native call while another is running", async () => {
    const { engine, nativeModule } = createSubject()
    nativeModule.translateBatch.mockReturnValue(new Promise(() => {}))
    void engine.translateBatch(["un"], "fr", "en")
    void engine.translateBatch(["deux"], "fr", "de")
    await jest.advanceTimersByTimeAsync(1000)
    expect(nativeModule.translateBatch).toHaveBeenCalledTimes(1)
  })
})

describe("requestDownload", () => {
  it("resolves when the user closes the system sheet", async () => {
    const { engine, nativeModule } = createSubject("downloadable")
    nativeModule.requestDownload.mockRejectedValue(createNativeError("ERR_CANCELLED"))
    await expect(engine.requestDownload("fr", "en")).resolves.toBeUndefined()
  })

  it("shows no system sheet for an installed pair", async () => {
    const { engine, nativeModule } = createSubject()
    await engine.requestDownload("fr", "en")
    expect(nativeModule.requestDownload).not.toHaveBeenCalled()
  })
})

describe("onLanguageInstalled", () => {
  it("fires once when a missing pair becomes installed, and then stops polling", async () => {
    const { engine, nativeModule, installedListener } = createSubject("downloadable")
    await engine.getStatus("fr", "en")
    await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS)
    expect(installedListener).not.toHaveBeenCalled()

    nativeModule.getStatus.mockResolvedValue("installed")
    await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS)
    expect(installedListener).toHaveBeenCalledTimes(1)
    expect(jest.getTimerCount()).toBe(0)
  })

  it("keeps polling after a failed status query", async () => {
    const { engine, nativeModule, installedListener } = createSubject("downloadable")
    await engine.getStatus("fr", "en")
    nativeModule.getStatus.mockRejectedValueOnce(createNativeError("ERR_UNEXPECTED")).mockResolvedValue("installed")
    await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS)
    expect(installedListener).toHaveBeenCalledTimes(1)
  })

  it("polls only in the foreground", async () => {
    const { engine, nativeModule, appState, installedListener } = createSubject("downloadable")
    appState.configure({ isForeground: false })
    await engine.getStatus("fr", "en")
    nativeModule.getStatus.mockResolvedValue("installed")
    await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS)
    expect(installedListener).not.toHaveBeenCalled()

    appState.configure({ isForeground: true })
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)
    expect(installedListener).toHaveBeenCalledTimes(1)
  })
})
