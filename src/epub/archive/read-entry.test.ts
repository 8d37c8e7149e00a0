import { randomBytes } from "node:crypto"
import { zipFiles } from "@dev/testing/build-epub"
import { setDeclaredField } from "@dev/testing/damage-zip"
import { openTestArchive } from "@dev/testing/open-epub"
import { createTimeSlicer } from "../time-slicing"
import { readEntryBytes, readEntryHeader, readEntryText, readStylesheetText, streamEntryBlocks } from "./read-entry"
import { LOCAL_HEADER } from "./zip-format"

const DATA_OFFSET = LOCAL_HEADER.size + "entry".length
const yieldIfDue = createTimeSlicer()

async function openEntry(content: string | Uint8Array, damageArchive = (bytes: Uint8Array) => bytes) {
  const archive = await openTestArchive(damageArchive(await zipFiles({ entry: content })))
  return archive.entries[0]
}

function encodeText(text: string, encoding: BufferEncoding) {
  return new Uint8Array(Buffer.from(text, encoding))
}

test.each([
  ["UTF-8 with a byte order mark", encodeText("\ufeff<p>été</p>", "utf8"), "été"],
  ["UTF-16 with a byte order mark", encodeText("\ufeff<p>été</p>", "utf16le"), "été"],
  ["ISO-8859-1", encodeText('<?xml version="1.0" encoding="ISO-8859-1"?><p>été</p>', "latin1"), "été"],
  ["windows-1251", encodeText('<?xml version="1.0" encoding="windows-1251"?><p>\xe4\xe0</p>', "latin1"), "да"],
  [
    "a declaration after a line break",
    encodeText('\r\n<?xml version="1.0" encoding="latin1"?><p>été</p>', "latin1"),
    "été",
  ],
  ["GBK", encodeText('<?xml version="1.0" encoding="gb2312"?><p>\xb7\xe2</p>', "latin1"), "封"],
  ["Shift_JIS", encodeText('<?xml version="1.0" encoding="Shift_JIS"?><p>\x95\x5c</p>', "latin1"), "表"],
  [
    "UTF-8 despite a stale meta element",
    encodeText(
      '<?xml version="1.0" encoding="UTF-8"?><html><head><meta charset="ISO-8859-1"/></head><p>été</p>',
      "utf8",
    ),
    "été",
  ],
])("decodes %s", async (_, bytes, expectedText) => {
  expect(await readEntryText(await openEntry(bytes), yieldIfDue)).toContain(`<p>${expectedText}</p>`)
})

test("decodes characters that span two decoding chunks", async () => {
  const text = "語".repeat(100_000)

  expect(await readEntryText(await openEntry(text), yieldIfDue)).toBe(text)
})

test("decodes a stylesheet by its charset rule, and drops the rule", async () => {
  const entry = await openEntry(encodeText('@charset "ISO-8859-1";q::before{content:"«"}', "latin1"))

  expect(await readStylesheetText(entry, yieldIfDue)).toBe('q::before{content:"«"}')
})

test("streams an entry of several blocks unchanged", async () => {
  const content = randomBytes(2_500_000)
  const output = Buffer.alloc(content.length)

  await streamEntryBlocks(await openEntry(content), async (block, offset) => output.set(block, offset), yieldIfDue)

  expect(output.equals(content)).toBe(true)
})

test("reads the header of an entry", async () => {
  expect(await readEntryHeader(await openEntry("GIF89a"))).toEqual(encodeText("GIF89a", "utf8"))
})

test.each([
  ["outgrows its declared size", "sizeBytes", 10],
  ["falls short of its declared size", "sizeBytes", 2000],
  ["does not match its checksum", "crc32", 1],
] as const)("rejects an entry that %s", async (_, field, value) => {
  const entry = await openEntry("a".repeat(1000), (bytes) => setDeclaredField(bytes, "entry", field, value))

  await expect(readEntryText(entry, yieldIfDue)).rejects.toMatchObject({ code: "invalid_archive" })
})

describe("an entry too large for JSZip to load", () => {
  const incompressibleBytes = randomBytes(700_000)

  test("is read when it is stored", async () => {
    const archive = await openTestArchive(await zipFiles({ entry: incompressibleBytes }, { compression: "STORE" }))

    expect(incompressibleBytes.equals(await readEntryBytes(archive.entries[0], yieldIfDue))).toBe(true)
  })

  test("is streamed when a short run of it inflates to several blocks", async () => {
    const content = Buffer.concat([incompressibleBytes, Buffer.alloc(3_000_000, 1)])
    const output = Buffer.alloc(content.length)

    await streamEntryBlocks(await openEntry(content), async (block, offset) => output.set(block, offset), yieldIfDue)

    expect(output.equals(content)).toBe(true)
  })

  test.each([
    ["outgrows its declared size", (bytes: Uint8Array) => setDeclaredField(bytes, "entry", "sizeBytes", 600_000)],
    ["falls short of its declared size", (bytes: Uint8Array) => setDeclaredField(bytes, "entry", "sizeBytes", 800_000)],
    ["has a block of an unknown type", (bytes: Uint8Array) => bytes.fill(0xff, DATA_OFFSET, DATA_OFFSET + 1)],
    ["ends with its first block", (bytes: Uint8Array) => bytes.fill(0x01, DATA_OFFSET, DATA_OFFSET + 1)],
  ])("is rejected when it %s", async (_, damageArchive) => {
    const entry = await openEntry(incompressibleBytes, damageArchive)

    await expect(streamEntryBlocks(entry, async () => undefined, yieldIfDue)).rejects.toMatchObject({
      code: "invalid_archive",
    })
  })
})
