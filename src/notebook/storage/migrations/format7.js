/** What Stats, and All's filters and orders, read instead of every review and every item's text. */
export const FORMAT_7 = [
  `CREATE TABLE ratingTotals (
    itemSeq INTEGER PRIMARY KEY,
    ratings INTEGER NOT NULL,
    stars INTEGER NOT NULL,
    misses INTEGER NOT NULL
  ) STRICT`,
  `INSERT INTO ratingTotals
   SELECT itemSeq, count(*), sum(stars), sum(stars <= 2) FROM reviews GROUP BY itemSeq`,
  // Triggers, so that no way of adding or removing a review can forget the totals.
  `CREATE TRIGGER countRating AFTER INSERT ON reviews BEGIN
    INSERT INTO ratingTotals VALUES (new.itemSeq, 1, new.stars, new.stars <= 2)
    ON CONFLICT DO UPDATE SET
      ratings = ratings + 1, stars = stars + excluded.stars, misses = misses + excluded.misses;
  END`,
  `CREATE TRIGGER uncountRating AFTER DELETE ON reviews BEGIN
    DELETE FROM ratingTotals WHERE itemSeq = old.itemSeq AND ratings = 1;
    UPDATE ratingTotals
    SET ratings = ratings - 1, stars = stars - old.stars, misses = misses - (old.stars <= 2)
    WHERE itemSeq = old.itemSeq;
  END`,

  'DROP INDEX reviewsByDay',
  'CREATE INDEX reviewsByDay ON reviews (day, itemSeq, stars)',
  'DROP INDEX itemsDueBySubject',
  `CREATE INDEX itemsDueBySubject ON items (subjectId, dueDay, seq, id) WHERE state = 'active'`,
  'DROP INDEX itemsByLearningContent',
  'CREATE INDEX itemsByLearningContent ON items (learningContentId, subjectId)',
  'DROP INDEX itemsDue',
  'CREATE INDEX itemsBySchedule ON items (state, dueDay, seq, stars)',
];
