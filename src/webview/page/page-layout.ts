import type { PageSettings } from "../protocol"
import { computePageGeometry } from "./page-geometry"

/** Justifying a narrower column opens wide gaps between the words. */
const MIN_JUSTIFIED_WIDTH_EM = 26

/** What the settings and the window size imply for pagination. */
export interface PageLayout {
  pageWidth: number
  columnWidth: number
  /** 1 when later pages lie to the right, -1 when they lie to the left. */
  forwardSign: 1 | -1
  isMotionReduced: boolean
  retryLabel: string
  /** Equal for two layouts that break lines and pages identically. */
  key: string
}

const fontFaceStyle = document.head.appendChild(document.createElement("style"))

/** Starts loading the regular face ahead of the text, and returns whether the font has changed. */
export function declareFont({ fontFaceCss, fontFamily }: PageSettings): boolean {
  if (fontFaceStyle.textContent === fontFaceCss) return false
  fontFaceStyle.textContent = fontFaceCss
  // An unreadable font file leaves the fallback family in use.
  document.fonts.load(`1em ${fontFamily}`).catch(() => undefined)
  return true
}

/** Publishes `settings` as custom properties, which every part inherits. */
export function applySettings(settings: PageSettings): PageLayout {
  const root = document.documentElement
  const geometry = computePageGeometry({ width: window.innerWidth, height: window.innerHeight }, settings)
  const layoutProperties = {
    "font-family": settings.fontFamily,
    "font-size": `${settings.fontSize}px`,
    "line-spacing": String(settings.lineSpacing),
    direction: settings.direction,
    justification: geometry.columnWidth >= MIN_JUSTIFIED_WIDTH_EM * settings.fontSize ? "justify" : "start",
    "page-left": `${geometry.left}px`,
    "page-top": `${geometry.top}px`,
    "page-width": `${geometry.pageWidth}px`,
    "page-height": `${geometry.pageHeight}px`,
    "column-width": `${geometry.columnWidth}px`,
    "column-gap": `${geometry.columnGap}px`,
  }
  const colorProperties = {
    "page-color": settings.colors.page,
    "text-color": settings.colors.text,
    "muted-color": settings.colors.muted,
    "accent-color": settings.colors.accent,
    "image-blend-mode": settings.isDark ? "normal" : "multiply",
    "image-filter": settings.isDark ? "brightness(0.85)" : "none",
  }
  for (const [name, value] of Object.entries({ ...layoutProperties, ...colorProperties })) {
    root.style.setProperty(`--reader-${name}`, value)
  }

  return {
    pageWidth: geometry.pageWidth,
    columnWidth: geometry.columnWidth,
    forwardSign: settings.direction === "rtl" ? -1 : 1,
    isMotionReduced: settings.isMotionReduced,
    retryLabel: settings.retryLabel,
    key: JSON.stringify([layoutProperties, settings.fontFaceCss]),
  }
}
