import { z } from "zod"

// The page imports only the types of this module, which keeps zod out of its bundle.

const positionSchema = z.object({ segmentOrder: z.int(), characterOffset: z.int() })

const locationSchema = z.object({
  partIndex: z.int(),
  position: positionSchema,
  /** Where the page begins, and where the next one does; null on the last page of the part. */
  bounds: z.object({ start: positionSchema, end: positionSchema.nullable() }),
  /** The index of the page, and the page count, within what this part holds of the current section. */
  sectionPageIndex: z.int(),
  sectionPageCount: z.int(),
  partPageCount: z.int(),
  isLastPage: z.boolean(),
  /** Changes whenever earlier page counts become invalid. */
  layoutRevision: z.int(),
  cause: z.enum(["turn", "jump", "layout"]),
})

const selectionSchema = z.object({
  partIndex: z.int(),
  segmentOrder: z.int(),
  side: z.enum(["original", "translation"]),
  text: z.string(),
  sentence: z.string(),
})

const pageMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("partRequested"), requestId: z.int(), partIndex: z.int() }),
  z.object({ type: z.literal("partEvicted"), partIndex: z.int() }),
  z.object({ type: z.literal("locationChanged"), location: locationSchema }),
  z.object({ type: z.literal("selectionChanged"), selection: selectionSchema }),
  z.object({ type: z.literal("selectionCleared") }),
  z.object({ type: z.literal("centerTapped") }),
  z.object({ type: z.literal("endReached") }),
  z.object({ type: z.literal("loadFailed") }),
  z.object({ type: z.literal("linkPressed"), partIndex: z.int(), href: z.string(), isNoteReference: z.boolean() }),
  z.object({ type: z.literal("retryPressed"), partIndex: z.int(), segmentOrder: z.int() }),
])

export type PageLocation = z.infer<typeof locationSchema>
export type PageSelection = z.infer<typeof selectionSchema>
export type PageMessage = z.infer<typeof pageMessageSchema>

export function parsePageMessage(json: string): PageMessage {
  return pageMessageSchema.parse(JSON.parse(json))
}
