import type { Attributes } from "./content-tree"

const ID_REFERENCE_NAMES = ["aria-describedby", "aria-labelledby"]
const RESERVED_PREFIXES = ["msv", "prism"]
const STRUCTURE_VOCABULARY_URI = "http://www.daisy.org/z3998/2012/vocab/structure/#"

/** Tracks the attributes whose validity depends on the whole document: ids, references to them, and prefixes. */
export class AttributeReferences {
  private readonly ids = new Set<string>()
  private readonly referringAttributes: Attributes[] = []
  private readonly usedPrefixes = new Set<string>()

  /** A link resolves to the first element with an id, so removing the id from later ones breaks no link. */
  register(attributes: Attributes): void {
    const { id, "epub:type": semantics } = attributes
    if (id !== undefined && this.ids.has(id)) delete attributes.id
    else if (id !== undefined) this.ids.add(id)
    if (attributes["aria-describedby"] ?? attributes["aria-labelledby"]) this.referringAttributes.push(attributes)
    if (!semantics?.includes(":")) return
    for (const term of semantics.split(" ")) {
      const prefix = /^([a-z][\w.-]*):/i.exec(term)?.[1]
      if (prefix !== undefined) this.usedPrefixes.add(prefix)
    }
  }

  removeDanglingReferences(): void {
    for (const attributes of this.referringAttributes) {
      for (const name of ID_REFERENCE_NAMES) {
        const existingIds = (attributes[name] ?? "").split(" ").filter((id) => this.ids.has(id))
        if (existingIds.length > 0) attributes[name] = existingIds.join(" ")
        else delete attributes[name]
      }
    }
  }

  /** An undeclared `epub:type` prefix is declared rather than removed, because stylesheets select by it. */
  declareMissingPrefixes(rootAttributes: Attributes): void {
    const declared = rootAttributes["epub:prefix"] ?? ""
    const declarations = [...this.usedPrefixes]
      .filter((prefix) => !RESERVED_PREFIXES.includes(prefix) && !` ${declared}`.includes(` ${prefix}:`))
      .map((prefix) => `${prefix}: ${prefix === "z3998" ? STRUCTURE_VOCABULARY_URI : `urn:x-undeclared:${prefix}#`}`)
    if (declarations.length > 0) rootAttributes["epub:prefix"] = [declared, ...declarations].join(" ").trim()
  }
}
