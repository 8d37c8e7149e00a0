export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs))
}

/** Settles as `operation` does, or resolves with `fallback` after `timeoutMs`. The operation is not cancelled. */
export async function resolveWithin<Result, Fallback>(
  operation: Promise<Result>,
  timeoutMs: number,
  fallback: Fallback,
): Promise<Result | Fallback> {
  let timer: ReturnType<typeof setTimeout> | undefined
  const timeout = new Promise<Fallback>((resolve) => {
    timer = setTimeout(() => resolve(fallback), timeoutMs)
  })
  try {
    return await Promise.race([operation, timeout])
  } finally {
    clearTimeout(timer)
  }
}

/** Like `resolveWithin`, but rejects after `timeoutMs`. The error names the limit as `timeoutName`. */
export async function applyTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  timeoutName: string,
): Promise<Result> {
  const outcome = await resolveWithin(
    operation.then((result) => ({ result })),
    timeoutMs,
    null,
  )
  if (!outcome) throw new Error(`operation exceeded ${timeoutName} ${timeoutMs}`)
  return outcome.result
}
