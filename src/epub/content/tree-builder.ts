import type { Handler } from "htmlparser2"
import { EpubError } from "../epub-error"
import { AttributeReferences } from "./attribute-references"
import { normalizeAttributes } from "./attributes"
import { confineAttributeUrls } from "./confine-urls"
import { repairContentModel, selectSwitchBranch } from "./content-model"
import { type Attributes, type ContentElement, createAnchor, createBlock, isWhitespace } from "./content-tree"
import { createNameSet, REMOVED_NAMES, VOID_NAMES } from "./element-names"
import { type DeclaredEntities, decodeAttributes, decodeText } from "./entities"
import { createForeignElement, createForeignRoot, type ForeignNamespace, holdsOnlyText } from "./foreign-content"
import { createHtmlElement, EXCLUDED_DESCENDANTS, getGenericName } from "./html-element"

export const MAX_ELEMENT_DEPTH = 256

const METADATA_NAMES = createNameSet("link meta title")
const DOCUMENT_STRUCTURE_NAMES = createNameSet("html head body")

/** The state inside one open source element. */
interface Scope {
  /** Receives the content. Null discards it. */
  parent: ContentElement | null
  /** Set if the source element has an HTML element of its own, to be repaired at its end tag. */
  sourceName: string | null
  namespace: ForeignNamespace | null
  excludedNames: string[]
}

/** Builds the normalized tree from the events of a parser that does not decode entities. */
export class TreeBuilder implements Partial<Handler> {
  readonly body = createBlock("body", [])
  /** The `title`, `meta`, `link` and `style` elements, wherever they occur, with their source attributes. */
  readonly metadata: ContentElement[] = []
  readonly namespaces = new Set<ForeignNamespace>()
  rootAttributes: Attributes = {}

  private scope: Scope = { parent: this.body, sourceName: null, namespace: null, excludedNames: [] }
  private readonly outerScopes: Scope[] = []
  private readonly references = new AttributeReferences()
  /** Undecoded, because a chunk of input may end inside an entity. */
  private pendingText = ""
  private isInCdata = false

  constructor(
    private readonly entities: DeclaredEntities,
    readonly documentPath: string,
  ) {}

  onopentag(qualifiedName: string, attributes: Attributes, isImplied: boolean): void {
    if (this.outerScopes.length >= MAX_ELEMENT_DEPTH) {
      const message = `element depth at <${qualifiedName}> exceeds MAX_ELEMENT_DEPTH ${MAX_ELEMENT_DEPTH}`
      throw new EpubError("limit_exceeded", message, { limit: "element_depth" })
    }
    this.flushText()
    this.outerScopes.push(this.scope)
    const { parent } = this.scope
    // An implied element stands for a stray </p>, or for the end tag of <br></br>.
    if (parent === null || (isImplied && (qualifiedName === "p" || this.endsWithBreak(parent)))) {
      this.enterScope(null)
      return
    }
    decodeAttributes(attributes, this.entities)
    confineAttributeUrls(this.documentPath, attributes)
    this.openElement(qualifiedName.slice(qualifiedName.indexOf(":") + 1), attributes, parent)
  }

  onclosetag(): void {
    this.flushText()
    const { parent, sourceName } = this.scope
    if (parent !== null && sourceName !== null) {
      if (sourceName === "switch") selectSwitchBranch(parent)
      repairContentModel(parent)
    }
    this.scope = this.outerScopes.pop() ?? this.scope
  }

  ontext(text: string): void {
    this.pendingText += this.isInCdata ? text.replace(/&/g, "&amp;") : text
  }

  oncdatastart(): void {
    this.isInCdata = true
  }

  oncdataend(): void {
    this.isInCdata = false
  }

  onend(): void {
    this.flushText()
    this.references.removeDanglingReferences()
    this.references.declareMissingPrefixes(this.rootAttributes)
  }

  private openElement(name: string, attributes: Attributes, parent: ContentElement): void {
    const { namespace } = this.scope
    if (name === "style" || (namespace === null && METADATA_NAMES.has(name))) {
      const element = createBlock(name, [], attributes)
      this.metadata.push(element)
      this.enterScope(name === "style" || name === "title" ? element : parent)
    } else if (REMOVED_NAMES.has(name)) {
      this.enterScope(null)
    } else if (parent.name === "rp") {
      // It may hold only text, and Kobo's converter wraps all text in spans.
      this.enterScope(parent)
    } else if (namespace !== null) {
      const element = createForeignElement(namespace, name, attributes, parent)
      if (element) this.appendElement(parent, element)
      this.enterScope(element ?? (holdsOnlyText(parent) ? parent : null))
    } else if (name === "svg" || name === "math") {
      this.namespaces.add(name)
      this.enterScope(this.appendElement(parent, createForeignRoot(name, attributes)))
      this.scope.namespace = name
    } else if (DOCUMENT_STRUCTURE_NAMES.has(name) || (name === "div" && parent.name === "dl")) {
      this.openUnwrappedElement(name, attributes, parent)
    } else {
      this.openHtmlElement(name, attributes, parent)
    }
  }

  private openUnwrappedElement(name: string, source: Attributes, parent: ContentElement): void {
    const attributes = normalizeAttributes(name, source)
    if (name === "html" && this.outerScopes.length === 1) {
      this.references.register(attributes)
      this.rootAttributes = attributes
    } else if (name === "body" && parent === this.body && parent.children.every(isWhitespace)) {
      this.references.register(attributes)
      parent.attributes = attributes
      parent.children = []
    } else if (name !== "head" && attributes.id !== undefined) {
      this.appendElement(parent, createAnchor(attributes.id))
    }
    this.enterScope(parent)
  }

  private openHtmlElement(name: string, source: Attributes, parent: ContentElement): void {
    const { excludedNames } = this.scope
    const element = createHtmlElement(excludedNames.includes(name) ? getGenericName(name) : name, source, parent.name)
    const anchorName = name === "a" ? source.name : undefined
    if (anchorName && anchorName !== element.attributes.id) {
      if (element.attributes.id === undefined) element.attributes.id = anchorName
      else this.appendElement(parent, createAnchor(anchorName))
    }
    this.appendElement(parent, element)
    if (VOID_NAMES.has(element.name)) {
      this.enterScope(name === "object" ? null : parent)
      return
    }
    this.enterScope(element)
    this.scope.sourceName = name
    const excludedDescendants = EXCLUDED_DESCENDANTS.get(element.name)
    if (excludedDescendants) this.scope.excludedNames = excludedNames.concat(excludedDescendants)
  }

  private enterScope(parent: ContentElement | null): void {
    this.scope = { parent, sourceName: null, namespace: this.scope.namespace, excludedNames: this.scope.excludedNames }
  }

  private appendElement(parent: ContentElement, element: ContentElement): ContentElement {
    this.references.register(element.attributes)
    parent.children.push(element)
    return element
  }

  private endsWithBreak({ children }: ContentElement): boolean {
    const last = children.at(-1)
    return typeof last === "object" && last.name === "br"
  }

  private flushText(): void {
    if (this.pendingText === "") return
    const text = decodeText(this.pendingText, this.entities)
    this.pendingText = ""
    const { parent, namespace } = this.scope
    // Indentation is often most of a formula's markup, and has no meaning there.
    if (parent === null || (namespace === "math" && !holdsOnlyText(parent) && isWhitespace(text))) return
    const { children } = parent
    const lastIndex = children.length - 1
    const last = lastIndex < 0 ? undefined : children[lastIndex]
    if (typeof last === "string") children[lastIndex] = last + text
    else children.push(text)
  }
}
