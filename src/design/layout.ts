/** Windows from this width get the navigation rail instead of the tab bar. */
export const RAIL_MIN_WIDTH = 600

/** Windows below this height, such as a phone in landscape, get tighter spacing. */
export const COMPACT_HEIGHT = 480

/** Forms, lists of settings and sheets stop growing at this width. */
export const MAX_CONTENT_WIDTH = 640

export const SHADOWS = {
  card: "0px 8px 16px -6px rgba(0, 0, 0, 0.14)",
  cover: "1px 3px 8px rgba(0, 0, 0, 0.18)",
  floating: "0px 3px 12px rgba(0, 0, 0, 0.18)",
}
