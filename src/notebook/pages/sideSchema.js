/** The shape of a page and of a cut, for drafts and ZIPs alike. Each adds how it names its files. */

import * as v from 'valibot';

import { colourSchema, idSchema, integerBetween, numberBetween } from '../schemas';
import { canStraighten } from './straightening';

// Straightening a small part of a photo leaves the marks on the rest far off the page.
const place = numberBetween(-1e6, 1e6);
const extent = numberBetween(0, 1e6);
const area = v.object({ x: place, y: place, w: extent, h: extent });

const quad = v.pipe(v.array(v.object({ x: place, y: place })), v.length(4));
const corners = v.nullable(
  v.pipe(
    quad,
    v.check((all) => all.length === 4 && canStraighten(all)),
  ),
);
const drawn = v.exactOptional(v.object({ ...area.entries, corners }));

// Dragging leaves rounding errors.
const ROUNDING = 1e-6;
const crop = v.pipe(
  v.object({
    x: numberBetween(-ROUNDING, 1),
    y: numberBetween(-ROUNDING, 1),
    w: numberBetween(Number.MIN_VALUE, 1 + ROUNDING),
    h: numberBetween(Number.MIN_VALUE, 1 + ROUNDING),
    drawn,
  }),
  v.check(({ x, y, w, h }) => Math.max(x + w, y + h) <= 1 + ROUNDING),
);

export const pointsSchema = v.pipe(
  v.array(place),
  v.check((points) => points.length % 2 === 0),
);

const stroke = v.object({
  id: idSchema,
  points: v.pipe(pointsSchema, v.nonEmpty()),
  colour: colourSchema,
  width: numberBetween(Number.MIN_VALUE, 1e6),
  isHighlighter: v.boolean(),
  isHidden: v.boolean(),
});

/** @param {number} longestEdge In pixels. */
export const pageEntries = (longestEdge) => ({
  width: integerBetween(1, longestEdge),
  height: integerBetween(1, longestEdge),
  corners: v.optional(corners, null),
  isCleaned: v.optional(v.boolean(), false),
  erasedAreas: v.optional(v.array(area), []),
  textLines: v.optional(v.nullable(v.array(v.object({ corners: quad }))), null),
});

export const CUT_ENTRIES = {
  id: idSchema,
  kind: v.picklist(['question', 'answer']),
  crop,
  turns: integerBetween(0, 3),
  masks: v.array(v.object({ id: idSchema, ...area.entries, drawn })),
  strokes: v.optional(v.array(stroke), []),
};
