export const LIBRARY_MIGRATION = `
CREATE TABLE books (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  original_title TEXT NOT NULL,
  author TEXT,
  publisher TEXT,
  description TEXT,
  cover_path TEXT,
  original_path TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  fingerprint TEXT,
  unreadable_hrefs TEXT NOT NULL DEFAULT '[]',
  source_lang TEXT NOT NULL,
  source_lang_detected INTEGER NOT NULL DEFAULT 0,
  target_lang TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN
    ('importing', 'ready', 'translating', 'waiting_language', 'paused', 'translated', 'failed')),
  error_code TEXT,
  segment_count INTEGER NOT NULL DEFAULT 0,
  translated_count INTEGER NOT NULL DEFAULT 0,
  error_count INTEGER NOT NULL DEFAULT 0,
  text_length INTEGER NOT NULL DEFAULT 0,
  translation_revision INTEGER NOT NULL DEFAULT 0,
  queued_at TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
);

CREATE TABLE chapters (
  id TEXT PRIMARY KEY,
  book_id TEXT NOT NULL REFERENCES books ON DELETE CASCADE,
  spine_index INTEGER NOT NULL,
  href TEXT NOT NULL,
  title TEXT,
  is_linear INTEGER NOT NULL,
  shell TEXT NOT NULL,
  segment_count INTEGER NOT NULL,
  translated_count INTEGER NOT NULL DEFAULT 0,
  error_count INTEGER NOT NULL DEFAULT 0,
  text_length INTEGER NOT NULL,
  UNIQUE (book_id, spine_index)
);
-- SQLite matches this condition only with the column on the left, and without UNIQUE it sorts the joined segments.
CREATE UNIQUE INDEX unfinished_chapters ON chapters (book_id, spine_index)
  WHERE segment_count > translated_count + error_count;

CREATE TABLE chapter_parts (
  chapter_id TEXT NOT NULL REFERENCES chapters ON DELETE CASCADE,
  part_index INTEGER NOT NULL,
  first_segment_order INTEGER NOT NULL,
  segment_count INTEGER NOT NULL,
  text_length INTEGER NOT NULL,
  opening_tags TEXT NOT NULL,
  closing_tags TEXT NOT NULL,
  anchors TEXT NOT NULL,
  html TEXT NOT NULL,
  PRIMARY KEY (chapter_id, part_index)
);

CREATE TABLE segments (
  id TEXT PRIMARY KEY,
  chapter_id TEXT NOT NULL REFERENCES chapters ON DELETE CASCADE,
  segment_order INTEGER NOT NULL,
  state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'done', 'error')),
  start_offset INTEGER NOT NULL,
  end_offset INTEGER NOT NULL,
  text_offset INTEGER NOT NULL,
  markup TEXT NOT NULL,
  original_html TEXT NOT NULL,
  original_text TEXT NOT NULL,
  translated_text TEXT,
  edited_text TEXT,
  UNIQUE (chapter_id, segment_order)
);
CREATE INDEX pending_segments ON segments (chapter_id, segment_order) WHERE state = 'pending';

CREATE TABLE labels (
  book_id TEXT NOT NULL REFERENCES books ON DELETE CASCADE,
  original_text TEXT NOT NULL,
  translated_text TEXT,
  state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'done', 'error')),
  PRIMARY KEY (book_id, original_text)
);
CREATE INDEX pending_labels ON labels (book_id) WHERE state = 'pending';

CREATE TABLE navigation_entries (
  book_id TEXT NOT NULL REFERENCES books ON DELETE CASCADE,
  entry_order INTEGER NOT NULL,
  depth INTEGER NOT NULL,
  label TEXT NOT NULL,
  spine_index INTEGER,
  fragment TEXT,
  segment_order INTEGER NOT NULL,
  PRIMARY KEY (book_id, entry_order)
);

CREATE TABLE reading_positions (
  book_id TEXT PRIMARY KEY REFERENCES books ON DELETE CASCADE,
  chapter_id TEXT NOT NULL,
  segment_order INTEGER NOT NULL,
  character_offset INTEGER NOT NULL,
  mode TEXT NOT NULL CHECK (mode IN ('translation', 'bilingual')),
  progress REAL NOT NULL,
  updated_at TEXT NOT NULL
);

CREATE TABLE export_records (
  id TEXT PRIMARY KEY,
  book_id TEXT NOT NULL REFERENCES books ON DELETE CASCADE,
  mode TEXT NOT NULL CHECK (mode IN ('translation', 'bilingual')),
  target_lang TEXT NOT NULL,
  file_path TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  created_at TEXT NOT NULL
);

CREATE TABLE downloaded_fonts (
  id TEXT PRIMARY KEY,
  local_path TEXT NOT NULL,
  size_bytes INTEGER NOT NULL
);

CREATE TABLE preferences (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL
);

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  is_pro INTEGER NOT NULL,
  transaction_id TEXT,
  verified_at TEXT
);
INSERT INTO entitlement (id, is_pro) VALUES (1, 0);

CREATE TABLE counters (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  free_exports_used INTEGER NOT NULL CHECK (free_exports_used BETWEEN 0 AND 3)
);
INSERT INTO counters (id, free_exports_used) VALUES (1, 0);
`
