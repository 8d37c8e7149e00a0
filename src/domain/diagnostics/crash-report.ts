import type { CrashSource, ErrorClass, StackPosition } from "@/services/diagnostics"
import type { DomainContext } from "../domain-context"

const ERROR_CLASSES: ErrorClass[] = ["Error", "TypeError", "RangeError", "ReferenceError", "SyntaxError", "EngineError"]
const MAX_FRAME_COUNT = 20
const FRAME_PATTERN = /^\s+at .*:(\d+):(\d+)\)?$/gm

function parseStackPositions({ stack = "", message }: Error): StackPosition[] {
  // The stack starts with the message, which can quote book text that resembles a frame.
  const frames = [...stack.replace(message, "").matchAll(FRAME_PATTERN)]
  return frames.slice(0, MAX_FRAME_COUNT).map(([, line, column]) => ({ line: Number(line), column: Number(column) }))
}

/** Reports the class of `error` and the numeric positions of its stack, and nothing of its message. */
export function reportCrash(
  { diagnostics }: Pick<DomainContext, "diagnostics">,
  source: CrashSource,
  error: unknown,
): void {
  const isError = error instanceof Error
  diagnostics.recordEvent({
    name: "crash",
    source,
    errorClass: ERROR_CLASSES.find((errorClass) => isError && errorClass === error.name) ?? "other",
    stack: isError ? parseStackPositions(error) : [],
  })
}
