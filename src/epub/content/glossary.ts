import { isWordCharacter, normalizeSpacing } from "./characters"
import type { EncodedRun, GlossaryTerm } from "./content-types"
import { formatPieces, parsePieces, type TextPiece } from "./placeholders"

interface CompiledTerm {
  pattern: RegExp
  targetText: string | null
}

interface TermSubstitution {
  /** In the stored form. */
  text: string
  /** The text that replaces each new placeholder, by its number. */
  replacements: Map<number, string>
}

const compiledGlossaries = new WeakMap<readonly GlossaryTerm[], CompiledTerm[]>()

/** Case distinguishes "Rose" from "rose", but a term is also capitalized at a sentence start and in headings. */
function compilePattern(sourceText: string): RegExp {
  const term = normalizeSpacing(sourceText).trim()
  const variants = new Set([term, term.charAt(0).toUpperCase() + term.slice(1), term.toUpperCase()])
  const sources = [...variants].map((variant) =>
    variant.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&").replace(/['’]/g, "['’]"),
  )
  return new RegExp(sources.join("|"), "g")
}

function compileGlossary(glossary: readonly GlossaryTerm[]): CompiledTerm[] {
  let terms = compiledGlossaries.get(glossary)
  if (!terms) {
    terms = glossary
      .filter(({ sourceText }) => normalizeSpacing(sourceText).trim() !== "")
      .sort((first, second) => second.sourceText.length - first.sourceText.length)
      .map(({ sourceText, targetText }) => ({ pattern: compilePattern(sourceText), targetText }))
    compiledGlossaries.set(glossary, terms)
  }
  return terms
}

function isWordEdge(text: string, offset: number): boolean {
  return !isWordCharacter(text.charAt(offset - 1)) || !isWordCharacter(text.charAt(offset))
}

/** The start and end offsets of the whole-word matches. */
function findMatches(text: string, pattern: RegExp): [number, number][] {
  const matches: [number, number][] = []
  pattern.lastIndex = 0
  for (let match = pattern.exec(text); match !== null; match = pattern.exec(text)) {
    const end = match.index + match[0].length
    if (isWordEdge(text, match.index) && isWordEdge(text, end)) matches.push([match.index, end])
    else pattern.lastIndex = match.index + 1
  }
  return matches
}

/** Replaces each occurrence of a term, longest terms first, with a placeholder numbered after the segment's own. */
export function substituteTerms(
  { originalText, markup }: EncodedRun,
  glossary: readonly GlossaryTerm[],
): TermSubstitution {
  const replacements = new Map<number, string>()
  const firstNumber = (markup.placeholders?.length ?? 0) + 1
  let pieces = parsePieces(originalText)
  for (const { pattern, targetText } of compileGlossary(glossary)) {
    if (originalText.search(pattern) < 0) continue
    pieces = pieces.flatMap((piece) => {
      if (typeof piece !== "string") return [piece]
      const result: TextPiece[] = []
      let offset = 0
      for (const [start, end] of findMatches(piece, pattern)) {
        const placeholderNumber = firstNumber + replacements.size
        replacements.set(placeholderNumber, targetText ?? piece.slice(start, end))
        result.push(piece.slice(offset, start), placeholderNumber)
        offset = end
      }
      return [...result, piece.slice(offset)]
    })
  }
  return { text: replacements.size === 0 ? originalText : formatPieces(pieces), replacements }
}

let lastSearch: { sourceText: string; glossary: GlossaryTerm[] } | null = null

/** Whether a glossary term with this source text would apply to the segment. */
export function containsTerm(segment: EncodedRun, sourceText: string): boolean {
  // A caller tests one term against every segment of a book, so its compiled pattern is reused.
  if (lastSearch?.sourceText !== sourceText) lastSearch = { sourceText, glossary: [{ sourceText, targetText: null }] }
  return substituteTerms(segment, lastSearch.glossary).replacements.size > 0
}
