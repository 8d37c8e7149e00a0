/** The weight that earlier batches keep after each new one, so that the estimate follows thermal throttling. */
const DECAY_FACTOR = 0.9

/** Estimates from characters, because a batch of dialogue takes a fraction of the time of a batch of prose. */
export class TimeEstimator {
  private weightedTextLength = 0
  private weightedDurationMs = 0

  constructor(private remainingTextLength: number) {}

  recordBatch(textLength: number, durationMs: number): void {
    this.remainingTextLength = Math.max(0, this.remainingTextLength - textLength)
    this.weightedTextLength = this.weightedTextLength * DECAY_FACTOR + textLength
    this.weightedDurationMs = this.weightedDurationMs * DECAY_FACTOR + durationMs
  }

  /** Null until a batch was measured. */
  getRemainingSeconds(): number | null {
    if (this.weightedTextLength === 0) return null
    return Math.ceil((this.remainingTextLength * this.weightedDurationMs) / this.weightedTextLength / 1000)
  }
}
