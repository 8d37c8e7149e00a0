import { zipFiles } from "@dev/testing/build-epub"
import { replaceNameBytes, setDeclaredField } from "@dev/testing/damage-zip"
import { openTestArchive } from "@dev/testing/open-epub"
import { createTimeSlicer } from "../time-slicing"
import { readEntryText } from "./read-entry"

async function readText(bytes: Uint8Array, path: string) {
  const entry = (await openTestArchive(bytes)).findEntry(path)
  return entry && readEntryText(entry, createTimeSlicer())
}

describe("entry names", () => {
  test.each([
    ["case", "Text/Chapter.XHTML", "text/chapter.xhtml"],
    ["Unicode normalization", "cafe\u0301.xhtml", "caf\u00e9.xhtml"],
    ["percent-encoding", "chapter%201.xhtml", "chapter 1.xhtml"],
    ["the path separator", "text\\chapter.xhtml", "text/chapter.xhtml"],
    ["a leading slash", "/text/chapter.xhtml", "text/chapter.xhtml"],
  ])("finds an entry whose name differs in %s", async (_, name, path) => {
    expect(await readText(await zipFiles({ [name]: "content" }), path)).toBe("content")
  })

  test("prefers the exact name among names that differ in case", async () => {
    const bytes = await zipFiles({ "a.css": "lower", "A.css": "upper" })

    expect([await readText(bytes, "a.css"), await readText(bytes, "A.css")]).toEqual(["lower", "upper"])
  })

  test.each([
    ["UTF-8", "éé", [0xc3, 0xa9, 0xc3, 0xa9]],
    ["code page 437", "étés", [0x82, 0x74, 0x82, 0x73]],
    ["code page 866", "Глав", [0x83, 0xab, 0xa0, 0xa2]],
    ["code page 850", "Être", [0xd2, 0x74, 0x72, 0x65]],
    ["code page 852", "zęść", [0x7a, 0xa9, 0x98, 0x86]],
    ["Mac OS Roman", "étés", [0x8e, 0x74, 0x8e, 0x73]],
    ["Shift_JIS", "表紙", [0x95, 0x5c, 0x8e, 0x86]],
    ["GBK", "封面", [0xb7, 0xe2, 0xc3, 0xe6]],
  ])("finds a name in %s without the UTF-8 flag", async (_, name, nameBytes) => {
    const bytes = replaceNameBytes(await zipFiles({ "NAME.xhtml": "content" }), "NAME", nameBytes)

    expect(await readText(bytes, `${name}.xhtml`)).toBe("content")
  })

  test("finds a name that only the Unicode path field holds", async () => {
    const bytes = await zipFiles({ "été.xhtml": "content" }, { encodeFileName: () => "_t_.xhtml" })

    expect(await readText(bytes, "été.xhtml")).toBe("content")
  })

  test("strips a top directory and file manager metadata", async () => {
    const bytes = await zipFiles({
      "Book/META-INF/container.xml": "",
      "Book/.DS_Store": "",
      "__MACOSX/Book/META-INF/._container.xml": "",
    })

    expect((await openTestArchive(bytes)).entries.map((entry) => entry.path)).toEqual(["META-INF/container.xml"])
  })
})

describe("archive layouts", () => {
  test("reads an archive between a prefix and trailing padding", async () => {
    const bytes = Uint8Array.from([
      ...new Uint8Array(100),
      ...(await zipFiles({ a: "content" })),
      ...new Uint8Array(100),
    ])

    expect(await readText(bytes, "a")).toBe("content")
  })

  test("reads an archive with data descriptors", async () => {
    expect(await readText(await zipFiles({ a: "content" }, { streamFiles: true }), "a")).toBe("content")
  })

  test("reads an archive with a Zip64 end record", async () => {
    const bytes = Buffer.from(await zipFiles({ a: "content" }))
    const endOffset = bytes.length - 22
    const zip64 = Buffer.alloc(76)
    zip64.writeUInt32LE(0x06064b50, 0)
    zip64.writeUInt32LE(44, 4)
    zip64.writeUInt32LE(1, 24)
    zip64.writeUInt32LE(1, 32)
    zip64.writeUInt32LE(bytes.readUInt32LE(endOffset + 12), 40)
    zip64.writeUInt32LE(bytes.readUInt32LE(endOffset + 16), 48)
    zip64.writeUInt32LE(0x07064b50, 56)
    zip64.writeUInt32LE(endOffset, 64)
    zip64.writeUInt32LE(1, 72)
    const endRecord = bytes.subarray(endOffset).fill(0xff, 8, 20)

    expect(await readText(Uint8Array.from([...bytes.subarray(0, endOffset), ...zip64, ...endRecord]), "a")).toBe(
      "content",
    )
  })

  test("reports a password as protection", async () => {
    const bytes = setDeclaredField(await zipFiles({ chapter: "content" }), "chapter", "flags", 1)

    await expect(openTestArchive(bytes)).rejects.toMatchObject({ code: "drm_protected" })
  })
})
