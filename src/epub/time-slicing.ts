const TIME_SLICE_MS = 25

/** Awaited between units of work. Suspends only when the current time slice is used up. */
export type YieldIfDue = () => Promise<void>

export function createTimeSlicer(): YieldIfDue {
  let sliceStartMs = Date.now()
  return async () => {
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) return
    // setImmediate is a microtask in React Native, so only a timer lets the UI run.
    await new Promise((resolve) => setTimeout(resolve, 0))
    sliceStartMs = Date.now()
  }
}
