export const READING_TOOLS_MIGRATION = `
CREATE TABLE glossary_terms (
  id TEXT PRIMARY KEY,
  book_id TEXT NOT NULL REFERENCES books ON DELETE CASCADE,
  source_text TEXT NOT NULL,
  target_text TEXT,
  UNIQUE (book_id, source_text)
);

CREATE TABLE bookmarks (
  id TEXT PRIMARY KEY,
  book_id TEXT NOT NULL REFERENCES books ON DELETE CASCADE,
  spine_index INTEGER NOT NULL,
  segment_order INTEGER NOT NULL,
  character_offset INTEGER NOT NULL,
  progress REAL NOT NULL,
  created_at TEXT NOT NULL,
  UNIQUE (book_id, spine_index, segment_order, character_offset)
);

CREATE TABLE saved_words (
  id TEXT PRIMARY KEY,
  book_id TEXT REFERENCES books ON DELETE SET NULL,
  book_title TEXT NOT NULL,
  spine_index INTEGER NOT NULL,
  segment_order INTEGER NOT NULL,
  text TEXT NOT NULL,
  text_lang TEXT NOT NULL,
  translation TEXT NOT NULL,
  translation_lang TEXT NOT NULL,
  sentence TEXT NOT NULL,
  created_at TEXT NOT NULL,
  UNIQUE (text, sentence, translation_lang)
);
`
