import { dequal } from 'dequal/lite';

import { clamp } from '../../../../notebook/geometry/geometry';
import { distance, UNIT_SQUARE } from '../../../../notebook/geometry/perspective';
import { canStraighten, straightenSide } from '../../../../notebook/pages/straightening';
import { asRect, pointOnPage, REACH, toShown } from '../shown';

/** @import { Drag, DragStart, Edit, State } from '../tool' */

/**
 * The corners on show: as dragged, as applied, or as guessed. Null until the guess is in.
 * @param {State} state
 */
export const cornersIn = ({ side, corners, guess }) => corners ?? side.corners ?? guess;

/**
 * A guess from the text's slope has corners outside the photo. Dragging does not change the room.
 * @param {State} state
 */
export const spreadOfCorners = ({ side, guess }) =>
  Math.max(
    1,
    ...(side.corners ?? guess ?? []).flatMap(({ x, y }) => [x, y].map((n) => Math.abs(2 * n - 1))),
  );

/**
 * Moving on applies the corners that are on show, dragged or guessed.
 * @param {State} state
 * @returns {Edit}
 */
export function applyCorners(state) {
  const corners = cornersIn(state);
  const isWholePhoto = dequal(corners, UNIT_SQUARE);
  const side = corners ? straightenSide(state.side, isWholePhoto ? null : corners) : state.side;
  return side === state.side ? { corners: null } : { side, corners: null, isA4: false };
}

/**
 * Moves the nearest corner with the finger, as far as the four still make a page.
 * @param {DragStart} start
 * @returns {Drag}
 */
export function startCornerDrag(start) {
  const { shown, scale, from } = start;
  let corners = cornersIn(start) ?? [];
  const places = corners.map((corner) => toShown(asRect(corner), shown));
  const distances = places.map((place) => distance(place, from) * scale);
  const heldCorner = distances.indexOf(Math.min(...distances));
  const beyond = (spreadOfCorners(start) - 1) / 2;

  return {
    moveTo(to) {
      if (!(distances[heldCorner] <= 2 * REACH) || distance(from, to) === 0) {
        return {};
      }
      const held = places[heldCorner];
      const { x, y } = pointOnPage({ x: held.x + to.x - from.x, y: held.y + to.y - from.y }, shown);
      const corner = { x: clamp(x, -beyond, 1 + beyond), y: clamp(y, -beyond, 1 + beyond) };
      const moved = corners.map((each, n) => (n === heldCorner ? corner : each));
      corners = canStraighten(moved) ? moved : corners;
      return { corners, heldCorner };
    },
  };
}
