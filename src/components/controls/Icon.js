import { Glyph, GLYPH_CODES } from '../../device/views/nativeViews';
import { useColours } from '../theme';

/** @typedef {import('react').ComponentProps<typeof Glyph>['name']} IconName */

/**
 * Decoration only: the control around it carries the name.
 * @param {{ name: IconName, size?: number, tone?: keyof import('../theme').Colours, times?: number }} props
 *   `times` repeats it within one text, which costs far less than a row of icons.
 */
export function Icon({ name, size = 24, tone = 'text', times = 1 }) {
  return (
    <Glyph aria-hidden name={name} size={size} color={useColours()[tone]}>
      {String.fromCodePoint(GLYPH_CODES[name]).repeat(times - 1)}
    </Glyph>
  );
}
