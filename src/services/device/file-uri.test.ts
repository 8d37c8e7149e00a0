import { fileURLToPath } from "node:url"
import { isFileInDirectory, isSameFileUri, resolveFileUri } from "./file-uri"

describe("resolveFileUri", () => {
  it.each(["a b.png", "#1?.png", "100%.png", "%20.png", "吾輩は猫.epub", "L'Été (Translated).epub"])(
    "preserves the file name %s",
    (fileName) => {
      expect(fileURLToPath(resolveFileUri("file:///data/", `books/${fileName}`))).toBe(`/data/books/${fileName}`)
    },
  )

  it("encodes the characters that java.net.URI rejects", () => {
    expect(resolveFileUri("file:///data/", "[a|b]^.png")).toBe("file:///data/%5Ba%7Cb%5D%5E.png")
  })

  it("rejects a path outside the root", () => {
    expect(() => resolveFileUri("file:///data/", "books/../../a")).toThrow('".." component')
  })
})

describe("isSameFileUri", () => {
  it("ignores the fragment and the iOS container alias", () => {
    expect(isSameFileUri("file:///private/var/app/a.html#note", "file:///var/app/a.html")).toBe(true)
  })

  it("distinguishes sibling files", () => {
    expect(isSameFileUri("file:///var/app/b.html", "file:///var/app/a.html")).toBe(false)
  })
})

describe("isFileInDirectory", () => {
  it.each([
    ["file:///private/var/app/Inbox/a.epub", true],
    ["file:///var/app/books/a.epub", false],
    ["file:///var/app/Inbox/../books/a.epub", false],
    ["content://downloads/Inbox/a.epub", false],
  ])("for %s returns %s", (fileUri, expected) => {
    expect(isFileInDirectory(fileUri, "file:///var/app/Inbox/")).toBe(expected)
  })
})
