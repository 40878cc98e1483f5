/** @import { Sql } from '../ports' */

/** @param {Sql} _sql */
export const readPlan = async (_sql) => null;
