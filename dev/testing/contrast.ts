function parseColor(color: string): number[] {
  return [1, 3, 5].map((index) => Number.parseInt(color.slice(index, index + 2), 16) / 255)
}

function computeLuminance(channels: number[]): number {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  )
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

/** The WCAG 2 contrast ratio of two `#RRGGBB` colours. */
export function computeContrastRatio(first: string, second: string): number {
  const luminances = [first, second].map((color) => computeLuminance(parseColor(color)) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

export function blendColors(foreground: string, background: string, opacity: number): string {
  const backgroundChannels = parseColor(background)
  const channels = parseColor(foreground).map(
    (value, index) => value * opacity + backgroundChannels[index] * (1 - opacity),
  )
  return `#${Buffer.from(channels.map((value) => Math.round(value * 255))).toString("hex")}`
}
