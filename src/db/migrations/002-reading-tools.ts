export const READING_TOOLS_MIGRATION = `
CREATE TABLE glossary_terms (
  id TEXT PRIMARY KEY,
  book_id TEXT NOT NULL REFERENCES books ON DELETE CASCADE,
  source_text TEXT NOT NULL,
  target_text TEXT,
  UNIQUE (book_id, source_text)
);
`
