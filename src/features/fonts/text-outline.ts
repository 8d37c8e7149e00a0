export const OUTLINE_UNITS_PER_EM = 100

/** One line of text as an SVG path, with its origin at the left end of the baseline. */
export interface TextOutline {
  width: number
  path: string
}

export interface FontOutlines {
  name: TextOutline
  /** A few letters of the family's primary script. */
  specimen: TextOutline
}
