import { type DefaultTreeAdapterMap, parse } from "parse5"
import { SaxesParser } from "saxes"
import type { GlossaryTerm } from "@/epub/content/content-types"
import { prepareDocument } from "@/epub/content/prepare-document"
import { type RenderOptions, renderPart } from "@/epub/content/render"
import { createFallbackRequest, createTranslationRequest } from "@/epub/content/translation-request"

export function wrapBody(body: string, head = "") {
  return `<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops"><head>${head}</head><body>${body}</body></html>`
}

export function prepareSource(source: string) {
  return prepareDocument(source, { path: "OEBPS/text/chapter.xhtml", yieldIfDue: async () => {} })
}

export async function normalizeBody(body: string) {
  const { parts } = await prepareSource(wrapBody(body))
  return parts.map(({ html }) => html).join("")
}

export async function extractSegments(body: string) {
  const { parts } = await prepareSource(wrapBody(body))
  return parts.flatMap(({ segments }) => segments)
}

interface TranslateOptions extends Partial<RenderOptions> {
  engine?: (text: string) => string
  glossary?: GlossaryTerm[]
}

/** Translates as the job does: with placeholders, and then through the fallback. The default engine is the identity. */
export async function translateBody(body: string, { engine = (text) => text, ...overrides }: TranslateOptions = {}) {
  const options = {
    mode: "translation",
    output: "export",
    sourceLang: "fr",
    targetLang: "en",
    glossary: [],
    ...overrides,
  } as const
  const engineInput: string[] = []
  const send = (texts: string[]) => {
    engineInput.push(...texts)
    return texts.map((text) => engine(text))
  }
  const { parts } = await prepareSource(wrapBody(body))
  const translatedParts = parts.map((part) => ({
    ...part,
    segments: part.segments.map((segment) => {
      const request = createTranslationRequest(segment, options)
      const fallback = createFallbackRequest(segment, options)
      const translatedText = request.parseResponse(send(request.texts)) ?? fallback.parseResponse(send(fallback.texts))
      return { ...segment, state: "done", translatedText, editedText: null }
    }),
  }))
  return {
    engineInput,
    segments: translatedParts.flatMap(({ segments }) => segments),
    html: translatedParts.map((part) => renderPart(part, part.segments, options)).join(""),
  }
}

type ParseEvent =
  | { type: "start"; name: string; namespace: string; attributes: Record<string, string> }
  | { type: "end" }
  | { type: "text"; text: string }

function appendText(events: ParseEvent[], text: string) {
  const last = events.at(-1)
  if (last?.type === "text") last.text += text
  else events.push({ type: "text", text })
}

/** Parses body content with a strict XML parser, which throws unless it is well-formed. */
export function parseAsXml(body: string) {
  const events: ParseEvent[] = []
  const parser = new SaxesParser({ xmlns: true })
  parser.on("opentag", ({ name, uri, attributes }) => {
    const entries = Object.values(attributes).map((attribute) => [attribute.name.toLowerCase(), attribute.value])
    events.push({ type: "start", name, namespace: uri, attributes: Object.fromEntries(entries) })
  })
  parser.on("closetag", () => events.push({ type: "end" }))
  parser.on("text", (text) => appendText(events, text))
  parser.write(wrapBody(body)).close()
  return events
}

/** Parses body content as a browser does. */
export function parseAsHtml(body: string) {
  const events: ParseEvent[] = []
  const visitNode = (node: DefaultTreeAdapterMap["childNode"]) => {
    if ("value" in node) appendText(events, node.value)
    if (!("tagName" in node)) return
    const entries = node.attrs.map(({ prefix, name, value }) => [
      (prefix ? `${prefix}:${name}` : name).toLowerCase(),
      value,
    ])
    events.push({
      type: "start",
      name: node.tagName,
      namespace: node.namespaceURI,
      attributes: Object.fromEntries(entries),
    })
    node.childNodes.forEach(visitNode)
    events.push({ type: "end" })
  }
  parse(`<!DOCTYPE html>${wrapBody(body)}`).childNodes.forEach(visitNode)
  return events
}

export function listAttributeValues(body: string, attributeName: string) {
  return parseAsXml(body)
    .flatMap((event) => (event.type === "start" ? (event.attributes[attributeName] ?? []) : []))
    .sort()
}

export function getBodyText(body: string) {
  return parseAsXml(body)
    .map((event) => (event.type === "text" ? event.text : ""))
    .join("")
}
