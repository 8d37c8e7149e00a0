import { startTestApplication } from "@dev/testing/render-application"
import { importTestBook } from "@dev/testing/test-context"
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library"
import { useImperativeHandle } from "react"

// The Reanimated mock that expo-router's testing library installs lacks this hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}))

const WAIT_OPTIONS = { timeout: 60_000 }
const START = { segmentOrder: 0, characterOffset: 0 }
const FIRST_PAGE = {
  partIndex: 0,
  position: START,
  bounds: { start: START, end: null },
  visibleRange: { firstOrder: 0, lastOrder: 0 },
  sectionPageIndex: 0,
  sectionPageCount: 1,
  partPageCount: 1,
  isLastPage: false,
  layoutRevision: 0,
  cause: "jump",
}

/** Opens a book in a WebView that reports its first page, and returns the messages that the app posts to it. */
async function openReader() {
  const hostMessages = []
  let postToHost = null
  function WebView({ ref, onMessage }) {
    postToHost = (message) => onMessage(JSON.stringify(message))
    useImperativeHandle(ref, () => ({ postMessage: (json) => hostMessages.push(JSON.parse(json)) }))
    return null
  }

  const { context, renderRoute } = await startTestApplication({ WebView })
  const book = await importTestBook(context)
  renderRoute(`/book/${book.id}/read`)
  await waitFor(() => expect(postToHost).not.toBeNull(), WAIT_OPTIONS)
  act(() => postToHost({ type: "ready" }))
  await waitFor(() => expect(hostMessages).toContainEqual(expect.objectContaining({ type: "goTo" })), WAIT_OPTIONS)
  act(() => postToHost({ type: "locationChanged", location: FIRST_PAGE }))
  return hostMessages
}

async function performAccessibilityAction(name, actionName) {
  const button = await screen.findByRole("button", { name }, WAIT_OPTIONS)
  fireEvent(button, "accessibilityAction", { nativeEvent: { actionName } })
}

test.each([
  ["Next page", 1],
  ["Previous page", -1],
])("a screen reader turns the page with %s", async (name, direction) => {
  const hostMessages = await openReader()

  await performAccessibilityAction(name, "activate")

  expect(hostMessages.at(-1)).toEqual({ type: "turnPage", direction })
})

test("a screen reader shows the controls with the custom action", async () => {
  await openReader()

  await performAccessibilityAction("Next page", "toggleControls")

  expect(await screen.findByRole("button", { name: "Contents" }, WAIT_OPTIONS)).toBeOnTheScreen()
})
