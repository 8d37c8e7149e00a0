import { Parser } from "htmlparser2"
import type { YieldIfDue } from "../time-slicing"
import { normalizeSpacing } from "./characters"
import { type ContentElement, getText } from "./content-tree"
import type { PreparedDocument } from "./content-types"
import { splitIntoParts } from "./document-parts"
import { createDocumentShell } from "./document-shell"
import { extractInternalSubset } from "./entities"
import { segmentBody } from "./segment-body"
import { TreeBuilder } from "./tree-builder"

const PARSER_CHUNK_LENGTH = 16_384

// HTML mode recovers from malformed markup; the two `recognize` options add the XML syntax that books use.
const PARSER_OPTIONS = {
  recognizeSelfClosing: true,
  recognizeCDATA: true,
  lowerCaseAttributeNames: false,
  // Without a JIT, decoding only the text that has an ampersand is much faster than decoding in the tokenizer.
  decodeEntities: false,
}

async function parseDocument(source: string, path: string, yieldIfDue: YieldIfDue): Promise<TreeBuilder> {
  const { markup, entities } = extractInternalSubset(source.replace(/^\uFEFF/, ""))
  const builder = new TreeBuilder(entities, path)
  const parser = new Parser(builder, PARSER_OPTIONS)
  for (let offset = 0; offset < markup.length; offset += PARSER_CHUNK_LENGTH) {
    parser.write(markup.slice(offset, offset + PARSER_CHUNK_LENGTH))
    await yieldIfDue()
  }
  parser.end()
  return builder
}

function getTitleText(element: ContentElement | undefined): string | null {
  return (element && normalizeSpacing(getText(element)).trim()) || null
}

/** Normalizes a content document, extracts its segments and splits it into parts. Throws EpubError for its depth. */
export async function prepareDocument(
  source: string,
  { path, yieldIfDue }: { path: string; yieldIfDue: YieldIfDue },
): Promise<PreparedDocument> {
  const tree = await parseDocument(source, path, yieldIfDue)
  const body = await segmentBody(tree.body, tree.body.attributes.lang ?? tree.rootAttributes.lang, yieldIfDue)
  return {
    title: getTitleText(body.firstHeading) ?? getTitleText(tree.metadata.find(({ name }) => name === "title")),
    shell: createDocumentShell(tree),
    parts: await splitIntoParts(body, yieldIfDue),
  }
}
