import { useState } from "react"
import { useWindowDimensions } from "react-native"
import { type EdgeInsets, useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"
import { COMPACT_HEIGHT } from "@/design/layout"

export const CONTROL_SIZE = 44

const NARROW_WIDTH = 375

interface ReaderLayout {
  isCompact: boolean
  isNarrow: boolean
  /** From the window's edges to the floating controls. */
  controlInsets: EdgeInsets
  /** From the window's edges to the text. The controls fit into the top and bottom bands. */
  textInsets: EdgeInsets
}

/** Hiding the status bar shrinks the top inset on some phones, which must not repaginate. */
function useLargestTopInset(): number {
  const { top } = useSafeAreaInsets()
  const { width } = useSafeAreaFrame()
  const [largest, setLargest] = useState({ top, width })
  if (width === largest.width && top <= largest.top) return largest.top
  setLargest({ top, width })
  return top
}

export function useReaderLayout(): ReaderLayout {
  const { left, right, bottom } = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const top = useLargestTopInset()
  const isCompact = height < COMPACT_HEIGHT
  const sideInset = width < 420 ? 12 : 20
  const controlInsets = {
    top: Math.max(top, isCompact ? 6 : 24),
    bottom: isCompact ? Math.max(bottom - 8, 6) : Math.max(bottom, 18),
    left: Math.max(left, sideInset),
    right: Math.max(right, sideInset),
  }
  const bandHeight = CONTROL_SIZE + (isCompact ? 2 : 10)
  return {
    isCompact,
    isNarrow: width < NARROW_WIDTH,
    controlInsets,
    textInsets: { top: controlInsets.top + bandHeight, bottom: controlInsets.bottom + bandHeight, left, right },
  }
}
