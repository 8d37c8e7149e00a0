import { arrangeBooks, listBooksToContinue } from "./arrange-books"

function createBook(title, changes = {}) {
  return {
    title,
    originalTitle: title,
    translatedTitle: null,
    author: null,
    status: "translated",
    translatedCount: 1,
    readingProgress: null,
    lastReadAt: null,
    createdAt: "2026-01-01",
    ...changes,
  }
}

function listTitles(books, options) {
  return arrangeBooks(books, { query: "", sort: "recent", locale: "en", ...options }).map((book) => book.title)
}

test("sorts by the last reading, or else by the import", () => {
  const books = [
    createBook("Old"),
    createBook("New", { createdAt: "2026-02-01" }),
    createBook("Read", { lastReadAt: "2026-03-01" }),
  ]

  expect(listTitles(books)).toEqual(["Read", "New", "Old"])
})

test("sorts titles by letter and number, not by code point", () => {
  const books = ["Tome 10", "Zadig", "Émile", "Tome 2"].map((title) => createBook(title))

  expect(listTitles(books, { sort: "title" })).toEqual(["Émile", "Tome 2", "Tome 10", "Zadig"])
})

test("sorts books without an author last", () => {
  const books = [createBook("Beowulf"), createBook("Nana", { author: "Zola" }), createBook("Ion", { author: "Plato" })]

  expect(listTitles(books, { sort: "author" })).toEqual(["Ion", "Nana", "Beowulf"])
})

test("puts an importing book first", () => {
  const books = [createBook("Candide"), createBook("Zadig", { status: "importing" })]

  expect(listTitles(books, { sort: "title" })).toEqual(["Zadig", "Candide"])
})

test.each(["education", "L'ÉDUCATION", "flaubert sentimentale", "schooling"])("finds a book by %s", (query) => {
  const books = [
    createBook("L’Éducation sentimentale", { author: "Gustave Flaubert", translatedTitle: "Sentimental Schooling" }),
    createBook("Salammbô", { author: "Gustave Flaubert" }),
  ]

  expect(listTitles(books, { query })).toEqual(["L’Éducation sentimentale"])
})

test("continues the unfinished books, most recently read first", () => {
  const books = [
    createBook("Unread"),
    createBook("Earlier", { readingProgress: 0.2, lastReadAt: "2026-01-02" }),
    createBook("Later", { readingProgress: 0.5, lastReadAt: "2026-01-03" }),
    createBook("Finished", { readingProgress: 1, lastReadAt: "2026-01-04" }),
  ]

  expect(listBooksToContinue(books).map((book) => book.title)).toEqual(["Later", "Earlier"])
})

test("does not continue a book whose translation was discarded", () => {
  const book = createBook("Nana", {
    status: "ready",
    translatedCount: 0,
    readingProgress: 0.5,
    lastReadAt: "2026-01-02",
  })

  expect(listBooksToContinue([book])).toEqual([])
})
