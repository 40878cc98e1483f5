/**
 * Exam papers. A deleted item leaves its papers, and they stay. An import writes papers before their
 * items, so that key is checked at the commit.
 */
export const FORMAT_6 = [
  `CREATE TABLE papers (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    withAnswers INTEGER NOT NULL,
    workingSpace TEXT NOT NULL,
    format TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE paperItems (
    paperId TEXT NOT NULL REFERENCES papers ON DELETE CASCADE,
    position INTEGER NOT NULL,
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    reviewId TEXT,
    PRIMARY KEY (paperId, position)
  ) STRICT`,
  'CREATE INDEX paperItemsByItem ON paperItems (itemId)',
];
