import { changeDatabase } from './notebook';

export const subscribe = async (notebook) => notebook.subscribe(await notebook.readOffer());

/** Copies the notebook's first item on the disk until there are so many. It shows at the next start. */
export const multiplyItems = (count) =>
  changeDatabase(`
    CREATE TEMP TABLE copies AS
      WITH RECURSIVE n(i) AS (SELECT count(*) + 1 FROM items UNION ALL SELECT i + 1 FROM n WHERE i < ${count})
      SELECT i, first.* FROM n, (SELECT * FROM items LIMIT 1) first;
    UPDATE copies SET seq = 1000 + i, id = 'copy-' || i;
    ALTER TABLE copies DROP COLUMN i;
    INSERT INTO items SELECT * FROM copies;`);
