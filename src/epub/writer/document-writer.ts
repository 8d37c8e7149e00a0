import { concatBytes } from "@noble/hashes/utils"
import { getTextDirection } from "../language"
import type { YieldIfDue } from "../time-slicing"
import type { MarkupRepairer } from "./markup-repair"
import { translateLabel } from "./navigation-links"
import type { Edition, OutputDocument } from "./writer-types"
import {
  type Attributes,
  serializeAttributes,
  serializeElement,
  serializeTextElement,
  XML_DECLARATION,
} from "./xml-writer"

export function getRootAttributes({ targetLang }: Edition): Attributes {
  return {
    xmlns: "http://www.w3.org/1999/xhtml",
    "xmlns:epub": "http://www.idpf.org/2007/ops",
    lang: targetLang,
    "xml:lang": targetLang,
    dir: getTextDirection(targetLang),
  }
}

function serializeDocumentStart({ title, shell }: OutputDocument, edition: Edition): string {
  const head = serializeElement("head", {}, [
    serializeElement("meta", { charset: "utf-8" }),
    serializeTextElement("title", {}, title?.trim() ? translateLabel(title, edition) : edition.title),
    ...(shell.viewport ? [serializeElement("meta", { name: "viewport", content: shell.viewport })] : []),
    shell.stylesHtml,
  ])
  const rootAttributes = serializeAttributes({ ...shell.rootAttributes, ...getRootAttributes(edition) })
  const bodyAttributes = serializeAttributes(shell.bodyAttributes)
  return `<html${rootAttributes}>\n${head}\n<body${bodyAttributes}>`
}

/** Returns the XHTML file in UTF-8. */
export async function encodeDocument(
  document: OutputDocument,
  edition: Edition,
  repairer: MarkupRepairer,
  yieldIfDue: YieldIfDue,
): Promise<Uint8Array> {
  const encoder = new TextEncoder()
  const start = repairer.repairMarkup(serializeDocumentStart(document, edition))
  const chunks = [encoder.encode(`${XML_DECLARATION}<!DOCTYPE html>\n${start}`)]
  for (const renderPart of document.parts) {
    const html = await renderPart()
    await yieldIfDue()
    chunks.push(encoder.encode(repairer.repairMarkup(html)))
    await yieldIfDue()
  }
  return concatBytes(...chunks, encoder.encode("</body>\n</html>\n"))
}
