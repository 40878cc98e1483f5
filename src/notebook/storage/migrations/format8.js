/** What the chart of Stats reads instead of every review. */
export const FORMAT_8 = [
  `CREATE TABLE dayTotals (
    day TEXT PRIMARY KEY,
    ratings INTEGER NOT NULL,
    misses INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  'INSERT INTO dayTotals SELECT day, count(*), sum(stars <= 2) FROM reviews GROUP BY day',
  `CREATE TRIGGER countDay AFTER INSERT ON reviews BEGIN
    INSERT INTO dayTotals VALUES (new.day, 1, new.stars <= 2)
    ON CONFLICT DO UPDATE SET ratings = ratings + 1, misses = misses + excluded.misses;
  END`,
  `CREATE TRIGGER uncountDay AFTER DELETE ON reviews BEGIN
    DELETE FROM dayTotals WHERE day = old.day AND ratings = 1;
    UPDATE dayTotals SET ratings = ratings - 1, misses = misses - (old.stars <= 2)
    WHERE day = old.day;
  END`,
];
