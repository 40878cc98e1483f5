/** Parts of the schemas that check what is read from a file or from a JSON column. */

import * as v from 'valibot';

/** @type {(min: number, max: number) => v.GenericSchema<number>} */
export const numberBetween = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

/** @type {(min: number, max: number) => v.GenericSchema<number>} */
export const integerBetween = (min, max) => v.pipe(numberBetween(min, max), v.integer());

export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
export const colourSchema = v.pipe(v.string(), v.regex(/^#[\dA-F]{6}$/i));
