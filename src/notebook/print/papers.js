/** @import { Sql } from '../ports' */

/** @param {Sql} _sql */
export const readPapers = async (_sql) => [];

/** @type {(sql: Sql, id: string) => Promise<null>} */
export const readPaper = async () => null;
