import { Glyph } from '../../device/nativeViews';
import { useColours } from '../theme';

/** @typedef {import('react').ComponentProps<typeof Glyph>['name']} IconName */

/**
 * Decoration only: the control around it carries the name.
 * @param {{ name: IconName, size?: number, tone?: keyof import('../theme').Colours }} props
 */
export function Icon({ name, size = 24, tone = 'text' }) {
  return <Glyph aria-hidden name={name} size={size} color={useColours()[tone]} />;
}
