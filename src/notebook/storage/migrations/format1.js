/** Creates a notebook. */
export const FORMAT_1 = [
  `CREATE TABLE subjects (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      nameKey TEXT NOT NULL UNIQUE,
      colour TEXT NOT NULL,
      createdAt INTEGER NOT NULL
    ) STRICT`,
  `CREATE TABLE learningContents (
      id TEXT PRIMARY KEY,
      subjectId TEXT NOT NULL REFERENCES subjects,
      name TEXT NOT NULL,
      nameKey TEXT NOT NULL,
      createdAt INTEGER NOT NULL,
      UNIQUE (subjectId, nameKey)
    ) STRICT`,
  `CREATE TABLE reasons (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      nameKey TEXT NOT NULL UNIQUE,
      createdAt INTEGER NOT NULL
    ) STRICT`,
  `CREATE TABLE tags (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      nameKey TEXT NOT NULL UNIQUE,
      createdAt INTEGER NOT NULL
    ) STRICT`,

  `CREATE TABLE items (
      seq INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      subjectId TEXT NOT NULL REFERENCES subjects,
      learningContentId TEXT REFERENCES learningContents,
      state TEXT NOT NULL CHECK (state IN ('active', 'completed')),
      stars INTEGER CHECK (stars BETWEEN 1 AND 5),
      intervalDays INTEGER NOT NULL,
      streakHigh INTEGER NOT NULL,
      streakFive INTEGER NOT NULL,
      dueDay TEXT NOT NULL,
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL,
      questionText TEXT NOT NULL,
      answerText TEXT NOT NULL,
      note TEXT NOT NULL
    ) STRICT`,
  `CREATE INDEX itemsDue ON items (dueDay) WHERE state = 'active'`,
  `CREATE INDEX itemsDueBySubject ON items (subjectId, dueDay) WHERE state = 'active'`,
  `CREATE INDEX itemsNewest ON items (createdAt, seq, state, subjectId)`,
  `CREATE INDEX itemsBySubject ON items (subjectId, createdAt, seq, state)`,
  `CREATE INDEX itemsByLearningContent ON items (learningContentId)`,
  `CREATE TABLE itemSearch (
      itemSeq INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE,
      text TEXT NOT NULL
    ) STRICT`,
  `CREATE TABLE itemReasons (
      itemSeq INTEGER NOT NULL REFERENCES items ON DELETE CASCADE,
      reasonId TEXT NOT NULL REFERENCES reasons,
      position INTEGER NOT NULL,
      PRIMARY KEY (itemSeq, reasonId)
    ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX itemReasonsByReason ON itemReasons (reasonId)`,
  `CREATE TABLE itemTags (
      itemSeq INTEGER NOT NULL REFERENCES items ON DELETE CASCADE,
      tagId TEXT NOT NULL REFERENCES tags,
      position INTEGER NOT NULL,
      PRIMARY KEY (itemSeq, tagId)
    ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX itemTagsByTag ON itemTags (tagId)`,

  `CREATE TABLE sides (
      id TEXT PRIMARY KEY,
      itemSeq INTEGER NOT NULL REFERENCES items ON DELETE CASCADE,
      kind TEXT NOT NULL CHECK (kind IN ('question', 'answer')),
      position INTEGER NOT NULL,
      originalPath TEXT NOT NULL,
      editedPath TEXT NOT NULL,
      thumbnailPath TEXT NOT NULL,
      width INTEGER NOT NULL,
      height INTEGER NOT NULL,
      cropX REAL NOT NULL,
      cropY REAL NOT NULL,
      cropW REAL NOT NULL,
      cropH REAL NOT NULL,
      turns INTEGER NOT NULL CHECK (turns BETWEEN 0 AND 3),
      UNIQUE (itemSeq, position)
    ) STRICT`,
  `CREATE TABLE masks (
      id TEXT NOT NULL,
      sideId TEXT NOT NULL REFERENCES sides ON DELETE CASCADE,
      position INTEGER NOT NULL,
      x REAL NOT NULL,
      y REAL NOT NULL,
      w REAL NOT NULL,
      h REAL NOT NULL,
      PRIMARY KEY (sideId, position)
    ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE reviews (
      seq INTEGER PRIMARY KEY,
      id TEXT NOT NULL,
      itemSeq INTEGER NOT NULL REFERENCES items ON DELETE CASCADE,
      reviewedAt INTEGER NOT NULL,
      day TEXT NOT NULL,
      stars INTEGER NOT NULL CHECK (stars BETWEEN 1 AND 5),
      intervalAfter INTEGER NOT NULL
    ) STRICT`,
  `CREATE INDEX reviewsByItem ON reviews (itemSeq)`,
  `CREATE INDEX reviewsByDay ON reviews (day, itemSeq)`,

  `CREATE TABLE draft (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL) STRICT`,
  `CREATE TABLE looseFiles (path TEXT PRIMARY KEY) STRICT, WITHOUT ROWID`,
];
