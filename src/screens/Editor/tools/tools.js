import { BrushOptions } from './brush/BrushOptions';
import { startBrushDrag } from './brush/startBrushDrag';
import { CropOptions } from './crop/CropOptions';
import { CropOverlay } from './crop/CropOverlay';
import { startCropDrag } from './crop/startCropDrag';
import { MaskOptions } from './mask/MaskOptions';
import { MaskOverlay } from './mask/MaskOverlay';
import { startMaskDrag } from './mask/startMaskDrag';
import { PenOptions } from './pen/PenOptions';
import { startPenDrag } from './pen/startPenDrag';
import { applyCorners, spreadOfCorners, startCornerDrag } from './straighten/corners';
import { StraightenOptions } from './straighten/StraightenOptions';
import { StraightenOverlay } from './straighten/StraightenOverlay';
import { WHOLE } from '../../../notebook/geometry/geometry';
import { straightenSide } from '../../../notebook/pages/straightening';

/** @typedef {'crop' | 'straighten' | 'mask' | 'pen' | 'brush'} ToolName */

/**
 * An answer image is hidden whole until Reveal, so nothing on it needs hiding.
 * @param {import('../../../notebook/pages/sides').Side} side
 */
const isQuestion = (side) => side.kind === 'question';

/**
 * Each tool that takes drags. Crop shows the whole page and Straighten the whole photo; the rest
 * show the crop alone, as large as it fits.
 * @type {Record<ToolName, import('./tool').Tool>}
 */
export const TOOLS = {
  crop: {
    icon: 'crop',
    framingFor: (side) => ({ ...side, crop: WHOLE }),
    startDrag: startCropDrag,
    Overlay: CropOverlay,
    Options: CropOptions,
  },
  straighten: {
    icon: 'perspective-less',
    // Uncleaned, where the paper's edges are plainest.
    framingFor: (side) => ({ ...straightenSide(side, null), crop: WHOLE, isCleaned: false }),
    spread: spreadOfCorners,
    startDrag: startCornerDrag,
    leave: applyCorners,
    Overlay: StraightenOverlay,
    Options: StraightenOptions,
  },
  mask: {
    icon: 'bandage',
    isFor: isQuestion,
    framingFor: (side) => side,
    startDrag: startMaskDrag,
    leave: () => ({ selectedMaskId: null }),
    Overlay: MaskOverlay,
    Options: MaskOptions,
  },
  pen: {
    icon: 'draw-pen',
    framingFor: (side) => side,
    startDrag: startPenDrag,
    Options: PenOptions,
  },
  brush: {
    icon: 'auto-fix',
    isFor: isQuestion,
    framingFor: (side) => side,
    startDrag: startBrushDrag,
    leave: () => ({ isComparing: false }),
    Options: BrushOptions,
  },
};
