import { FakeAppState } from "@dev/fakes/fake-app-state"
import { createHttpDiagnostics, FATAL_ERROR_DELAY_MS } from "./http-diagnostics"

const CRASH_EVENT = { name: "crash", source: "global_handler", errorClass: "Error", stack: [] }

function createSubject(overrides = {}) {
  const appState = new FakeAppState()
  const defaultHandler = jest.fn()
  const errorUtils = { getGlobalHandler: () => defaultHandler, setGlobalHandler: jest.fn() }
  const build = { platform: "ios", appVersion: "1.0.0" }
  const diagnostics = createHttpDiagnostics({
    url: "http://127.0.0.1/events",
    build,
    appState,
    errorUtils,
    ...overrides,
  })
  return { diagnostics, appState, defaultHandler, globalHandler: errorUtils.setGlobalHandler.mock.calls[0][0] }
}

const listRequestBodies = () => fetch.mock.calls.map(([, { body }]) => JSON.parse(body))

beforeEach(() => {
  jest.useFakeTimers()
  jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"))
})

afterEach(() => jest.restoreAllMocks())

it("makes no request while the app is in the foreground", () => {
  createSubject().diagnostics.recordEvent({ name: "translation_finished" })
  expect(fetch).not.toHaveBeenCalled()
})

it("sends each event once, with the platform and version only, on entering the background", () => {
  const { diagnostics, appState } = createSubject()
  diagnostics.recordEvent({ name: "book_imported" })
  for (const isForeground of [false, true, false]) appState.configure({ isForeground })
  expect(listRequestBodies()).toEqual([{ platform: "ios", appVersion: "1.0.0", events: [{ name: "book_imported" }] }])
})

it("does not send discarded events", () => {
  const { diagnostics, appState } = createSubject()
  diagnostics.recordEvent({ name: "book_imported" })
  diagnostics.discardQueuedEvents()
  appState.configure({ isForeground: false })
  expect(fetch).not.toHaveBeenCalled()
})

it("sends a crash report immediately", () => {
  createSubject().diagnostics.recordEvent(CRASH_EVENT)
  expect(listRequestBodies()[0].events).toEqual([CRASH_EVENT])
})

it("sends nothing without a url", () => {
  createSubject({ url: undefined }).diagnostics.recordEvent(CRASH_EVENT)
  expect(fetch).not.toHaveBeenCalled()
})

it("passes a fatal error to listeners first and to the default handler after a delay", () => {
  const { diagnostics, defaultHandler, globalHandler } = createSubject()
  const listener = jest.fn()
  const error = new Error("failure")
  diagnostics.onUncaughtError(listener)

  globalHandler(error, true)
  expect(listener).toHaveBeenCalledWith(error)
  expect(defaultHandler).not.toHaveBeenCalled()

  jest.advanceTimersByTime(FATAL_ERROR_DELAY_MS)
  expect(defaultHandler).toHaveBeenCalledWith(error, true)
})
