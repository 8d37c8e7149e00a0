const DRAG_THRESHOLD = 8
/** A longer press belongs to the system's text selection. */
const MAX_TAP_DURATION_MS = 400
const VELOCITY_WINDOW_MS = 100
const EDGE_ZONE_RATIO = 0.25

interface GestureHandlers {
  hasSelection(): boolean
  onTap(event: PointerEvent, hadSelection: boolean): void
  onDrag(distance: number): void
  /** `velocity` is in pixels per millisecond. */
  onDragEnd(distance: number, velocity: number): void
}

interface Press {
  start: PointerEvent
  recentEvents: PointerEvent[]
  hadSelection: boolean
  isDragging: boolean
}

function getVelocity({ recentEvents, start }: Press, end: PointerEvent): number {
  const first = recentEvents.find(({ timeStamp }) => end.timeStamp - timeStamp <= VELOCITY_WINDOW_MS) ?? start
  return (end.clientX - first.clientX) / Math.max(1, end.timeStamp - first.timeStamp)
}

/** Recognizes taps and horizontal drags. A mouse drag is left to text selection. */
export function listenToGestures(handlers: GestureHandlers): void {
  let press: Press | null = null

  document.addEventListener("pointerdown", (event) => {
    if (!event.isPrimary || event.button !== 0) return
    press = { start: event, recentEvents: [], hadSelection: handlers.hasSelection(), isDragging: false }
  })

  document.addEventListener("pointermove", (event) => {
    if (!press || !event.isPrimary || event.pointerType === "mouse") return
    const distance = event.clientX - press.start.clientX
    press.isDragging ||= Math.abs(distance) >= DRAG_THRESHOLD && !handlers.hasSelection()
    if (!press.isDragging) return
    press.recentEvents = [...press.recentEvents.slice(-8), event]
    handlers.onDrag(distance)
  })

  document.addEventListener("pointerup", (event) => {
    if (!press || !event.isPrimary) return
    const { start, isDragging, hadSelection } = press
    const distance = event.clientX - start.clientX
    const isTap =
      Math.hypot(distance, event.clientY - start.clientY) < DRAG_THRESHOLD &&
      event.timeStamp - start.timeStamp <= MAX_TAP_DURATION_MS
    if (isDragging) handlers.onDragEnd(distance, getVelocity(press, event))
    else if (isTap) handlers.onTap(event, hadSelection)
    press = null
  })

  document.addEventListener("pointercancel", () => {
    if (press?.isDragging) handlers.onDragEnd(0, 0)
    press = null
  })

  // Quick taps on an edge turn pages and must not select the word under the pointer.
  document.addEventListener("mousedown", (event) => {
    if (event.detail > 1 && getTapZone(event) !== 0) event.preventDefault()
  })
}

/** -1 for the left edge, 1 for the right edge and 0 for the centre. */
export function getTapZone({ clientX }: MouseEvent): -1 | 0 | 1 {
  const ratio = clientX / window.innerWidth
  if (ratio < EDGE_ZONE_RATIO) return -1
  return ratio > 1 - EDGE_ZONE_RATIO ? 1 : 0
}
