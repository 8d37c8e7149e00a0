import { listChapterProgress } from "./chapter-progress"

const DOCUMENT = { id: "book:0", spineIndex: 0, title: "I", segmentCount: 30, translatedCount: 0, errorCount: 0 }

function createEntry(label, segmentOrder, depth = 0) {
  return { label, segmentOrder, depth, spineIndex: 0, translatedLabel: null }
}

const THREE_ENTRIES = [createEntry("I", 2), createEntry("II", 10), createEntry("III", 20)]

test("lists each chapter of a document that holds several", () => {
  expect(listChapterProgress([DOCUMENT], THREE_ENTRIES, [])).toMatchObject([
    { title: "I", segmentOrder: 2, segmentCount: 10 },
    { title: "II", segmentOrder: 10, segmentCount: 10 },
    { title: "III", segmentOrder: 20, segmentCount: 10 },
  ])
})

test("assigns translated and failed segments to their chapters", () => {
  const document = { ...DOCUMENT, translatedCount: 14, errorCount: 1 }

  expect(listChapterProgress([document], THREE_ENTRIES, [{ chapterId: "book:0", order: 11 }])).toMatchObject([
    { translatedCount: 10, errorCount: 0 },
    { translatedCount: 4, errorCount: 1 },
    { translatedCount: 0, errorCount: 0 },
  ])
})

test("does not count subsections as chapters", () => {
  const entries = [createEntry("I", 0), createEntry("I.1", 5, 1), createEntry("I.2", 15, 1)]

  expect(listChapterProgress([DOCUMENT], entries, [])).toMatchObject([{ title: "I", segmentCount: 30 }])
})

test("lists the chapters inside a part when the other documents start with such a chapter", () => {
  const partEntries = [createEntry("Part 1", 0), createEntry("I", 1, 1), createEntry("II", 15, 1)]
  const laterEntries = [1, 2].map((spineIndex) => ({ ...createEntry("Later", 0, 1), spineIndex }))

  const chapters = listChapterProgress([DOCUMENT], [...partEntries, ...laterEntries], [])

  expect(chapters.map(({ title }) => title)).toEqual(["Part 1", "I", "II"])
})

test("leaves out a document without text", () => {
  expect(listChapterProgress([{ ...DOCUMENT, segmentCount: 0 }], [], [])).toEqual([])
})
