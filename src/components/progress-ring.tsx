import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Circle } from "react-native-svg"
import { usePalette } from "@/design/palette-context"
import type { Tone } from "./app-text"

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number
  size: number
  strokeWidth: number
  tone?: Tone
  /** Centred inside the ring. */
  children?: ReactNode
}

/** Decorative: the text or control beside it states the progress. */
export function ProgressRing({ progress, size, strokeWidth, tone = "accent", children }: ProgressRingProps): ReactNode {
  const palette = usePalette()
  const center = size / 2
  const radius = center - strokeWidth / 2
  const circumference = 2 * Math.PI * radius
  const circle = { cx: center, cy: center, r: radius, fill: "none", strokeWidth }
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={palette.border} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={palette[tone]}
            strokeLinecap="round"
            strokeDasharray={[circumference * progress, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  )
}
