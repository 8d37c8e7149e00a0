import type { ArchiveEntry } from "../archive/archive"
import type { DocumentShell, ReadingMode } from "../content/content-types"
import type { Publication } from "../package/publication"
import type { YieldIfDue } from "../time-slicing"
import type { ArchiveWriter } from "./archive-writer"
import type { ExportProgress } from "./export-progress"
import type { ReferenceResolver } from "./reference-resolver"
import type { StyleOptions } from "./stylesheet"

/** What distinguishes the export from its source. */
export interface Edition {
  title: string
  identifier: string
  /** ISO 8601. */
  modifiedAt: string
  mode: ReadingMode
  sourceLang: string
  targetLang: string
  /** The translations of navigation labels, by their original text. */
  labelTranslations: Map<string, string>
}

/** A normalized content document. */
export interface OutputDocument {
  /** The path of the source's entry. */
  path: string
  title: string | null
  shell: DocumentShell
  elementIds: Set<string>
  /** Each function renders a slice of the body's content. The slices concatenate to the whole. */
  parts: (() => Promise<string>)[]
}

/** What the steps of one export share. */
export interface WriterContext {
  publication: Publication
  edition: Edition
  coverEntry: ArchiveEntry | null
  output: ArchiveWriter
  progress: ExportProgress
  references: ReferenceResolver
  mirroredStartSide: StyleOptions["mirroredStartSide"]
  yieldIfDue: YieldIfDue
}
