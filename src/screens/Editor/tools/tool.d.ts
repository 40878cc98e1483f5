import type { ComponentType } from 'react';

import type { IconName } from '../../../components/controls/Icon';
import type { Viewport } from '../../../components/images/viewport';
import type { Point, Size } from '../../../notebook/geometry/geometry';
import type { Quad } from '../../../notebook/geometry/perspective';
import type { Stroke } from '../../../notebook/geometry/strokes';
import type { DraftSide as Side, EarlierCut } from '../../../notebook/drafts/drafts';
import type { BrushStroke } from '../../../notebook/pages/erasure';

export type Pen = {
  nib: 'pen' | 'highlighter' | 'eraser';
  /** Which of the nib's colours, and which of its widths. */
  colour: number;
  width: number;
  isHidden: boolean;
};

/** What the tools remember that is no part of the side. */
export type Settings = {
  isA4: boolean;
  selectedMaskId: string | null;
  /** Where Straighten's corners would start, and where they have been dragged since. */
  guess: Quad | null;
  corners: Quad | null;
  pen: Pen;
  brush: { mode: 'erase' | 'restore' | 'wipe'; width: number };
  /** The photo shows as it was written. */
  isComparing: boolean;
};

/** A change to the side, to the settings, or to both. A drag shows it before it is made. */
export type Edit = Partial<Settings> & {
  side?: Side;
  /** Shown during a drag only: the stroke being drawn, and the corner being held. */
  liveStroke?: Stroke;
  heldCorner?: number;
  /** Becomes a change to the side once the model has run. */
  brushStroke?: BrushStroke;
};

export type State = Settings & {
  side: Side;
  /** The masks that do not show through, and the strokes that do not show. */
  coveredIds: Set<string>;
};

/** The side as a tool shows it, and its size in points before any zoom. */
export type Shown = { framing: Side; size: Size };

/** A drag under way. Points are in the shown image, unzoomed. */
export type Drag = {
  moveTo(point: Point): Edit;
  /** By default, what the last move showed. */
  endAt?(point: Point): Edit;
};

export type DragStart = State & { shown: Shown; scale: number; from: Point };

export type OverlayProps = State &
  Edit & { shown: Shown; viewport: Viewport; frame: Size; earlierCuts: EarlierCut[] };

export type OptionsProps = State & {
  onEdit(edit: Edit): void;
  /** Leaves the tool for the first one. */
  onDone(edit: Edit): void;
  zoomButton: import('react').ReactNode;
};

export type Tool = {
  icon: IconName;
  isFor?(side: Side): boolean;
  framingFor(side: Side): Side;
  /** How many times the image's size the tool needs around it. */
  spread?(state: State): number;
  /** A tap is a drag that ends where it began. */
  startDrag(start: DragStart): Drag;
  /** What is still to be done when the learner moves on. */
  leave?(state: State): Edit;
  /** Drawn over the image, in the canvas's own points. */
  Overlay?: ComponentType<OverlayProps>;
  Options: ComponentType<OptionsProps>;
};
