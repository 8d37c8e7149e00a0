import type { TurnDirection } from "../protocol"
import type { PageLayout } from "./page-layout"

export const TURN_DURATION_MS = 260

const TURN_TRANSITION = `transform ${TURN_DURATION_MS}ms cubic-bezier(0.2, 0.7, 0.2, 1)`
const TURN_DISTANCE_RATIO = 0.25
/** In pixels per millisecond. */
const FLING_VELOCITY = 0.25

/** The row of all mounted pages. Moving it is a compositor-only transform. */
export class PageStrip {
  readonly element = document.createElement("div")

  constructor(private readonly getLayout: () => PageLayout) {
    const viewport = document.body.appendChild(document.createElement("main"))
    viewport.appendChild(this.element).id = "strip"
  }

  moveTo(stripIndex: number, { isAnimated = false, dragDistance = 0 } = {}): void {
    const { pageWidth, forwardSign, isMotionReduced } = this.getLayout()
    this.element.style.transition = isAnimated && !isMotionReduced ? TURN_TRANSITION : "none"
    this.element.style.transform = `translateX(${dragDistance - stripIndex * pageWidth * forwardSign}px)`
  }

  getDragDirection(distance: number): TurnDirection {
    return distance * this.getLayout().forwardSign < 0 ? 1 : -1
  }

  /** A fling decides by its direction, so that flicking back cancels a long drag. */
  isTurnGesture(distance: number, velocity: number): boolean {
    if (Math.abs(velocity) >= FLING_VELOCITY) return velocity * distance > 0
    return Math.abs(distance) >= this.getLayout().pageWidth * TURN_DISTANCE_RATIO
  }
}
