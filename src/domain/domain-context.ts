import type { Services } from "@/services/services"
import type { Emitter } from "@/services/subscription"

/** Emitted after a change is committed, so that the store can refresh what depends on it. */
export type DomainEvent =
  /** A book was added, removed or renamed, or finished importing, or every queued book stopped or resumed. */
  | { type: "libraryChanged" }
  /** One book's status, counters, languages, labels or reading progress changed. */
  | { type: "bookChanged"; bookId: string }
  /** These segments have a new state, translation or edit. */
  | { type: "segmentsChanged"; bookId: string; segmentIds: string[] }
  | { type: "exportsChanged"; bookId: string }
  | { type: "entitlementChanged" }
  | { type: "fontsChanged" }

/** A use case takes the members that it needs: `Pick<DomainContext, "database" | "events">`. */
export interface DomainContext extends Services {
  events: Emitter<DomainEvent>
}
