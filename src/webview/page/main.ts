import type { HostMessage, PageSettings, TurnDirection } from "../protocol"
import { getTapZone, listenToGestures } from "./gestures"
import { clearHighlight, paintHighlight } from "./highlight"
import { listenToHost, postToHost, resolvePartRequest } from "./host-channel"
import { activateControl, findControl } from "./links"
import { applySettings, declareFont, type PageLayout } from "./page-layout"
import { Paginator } from "./paginator"
import { clearSelection, describeSelection, hasSelection } from "./selection"

const CLICK_DELAY_MS = 100
const SIDE_BY_KEY: Record<string, 1 | -1> = { ArrowLeft: -1, ArrowRight: 1 }
const DIRECTION_BY_KEY: Record<string, TurnDirection> = { PageUp: -1, PageDown: 1, " ": 1 }

// The host's first message is always "configure".
let settings: PageSettings
let layout: PageLayout
let lastPageTapMs = Number.NEGATIVE_INFINITY
const paginator = new Paginator(() => layout)

function refreshLayout(): void {
  const previousKey = paginator.view && layout.key
  layout = applySettings(settings)
  if (layout.key !== previousKey) paginator.reflow()
}

async function configurePage(nextSettings: PageSettings): Promise<void> {
  settings = nextSettings
  const hasNewFont = declareFont(settings)
  refreshLayout()
  if (!hasNewFont || !paginator.view) return
  await document.fonts.ready
  paginator.reflow()
}

function handleMessage(message: HostMessage): void {
  switch (message.type) {
    case "configure":
      return void configurePage(message.settings)
    case "goTo": {
      const { fragment, ...position } = message.target
      return void paginator.goTo(message.partIndex, (view) => ({
        ...position,
        element: (fragment && view.root.getElementById(fragment)) || undefined,
      }))
    }
    case "providePart":
      return resolvePartRequest(message.requestId, message.part)
    case "reload":
      clearSelection()
      return void paginator.reload()
    case "updateSegments":
      return paginator.updateSegments(message.updates)
    case "turnPage":
      clearSelection()
      return paginator.turnPage(message.direction)
    case "drag":
      return paginator.drag(message.distance)
    case "endDrag":
      clearSelection()
      return paginator.endDrag(message.distance, message.velocity)
    case "showHighlight":
      return void paginator.goTo(message.partIndex, (view) => paintHighlight(view, message.highlight))
    case "clearHighlight":
      return clearHighlight()
    case "clearSelection":
      return clearSelection()
  }
}

function turnTowardsSide(side: 1 | -1): void {
  paginator.turnPage(side === layout.forwardSign ? 1 : -1)
}

function handleTap(event: PointerEvent, hadSelection: boolean): void {
  if (hadSelection) return clearSelection()
  if (!paginator.view || findControl(event) || hasSelection()) return
  lastPageTapMs = event.timeStamp
  const zone = getTapZone(event)
  if (zone === 0) postToHost({ type: "centerTapped" })
  else turnTowardsSide(zone)
}

listenToGestures({
  hasSelection,
  onTap: handleTap,
  onDrag: (distance) => paginator.drag(distance),
  onDragEnd: (distance, velocity) => paginator.endDrag(distance, velocity),
})

// Android lets a navigation through when the app answers late, so no click may start one.
document.addEventListener("click", (event) => {
  event.preventDefault()
  // iOS moves the click of a tap beside a link onto that link, after the tap has already turned the page.
  if (event.timeStamp - lastPageTapMs < CLICK_DELAY_MS) return
  const control = findControl(event)
  if (control && paginator.view) activateControl(control, paginator.view.part.index)
})

document.addEventListener("keydown", (event) => {
  const side = SIDE_BY_KEY[event.key]
  const direction = DIRECTION_BY_KEY[event.key]
  if (side) turnTowardsSide(side)
  else if (direction) paginator.turnPage(direction)
})

document.addEventListener("selectionchange", () => {
  const selection = paginator.view && describeSelection(paginator.view)
  postToHost(selection ? { type: "selectionChanged", selection } : { type: "selectionCleared" })
})

window.addEventListener("resize", () => {
  // A WebView that is covered or detached can report an empty window.
  if (layout && window.innerWidth > 0 && window.innerHeight > 0) refreshLayout()
})

listenToHost(handleMessage)
postToHost({ type: "ready" })
