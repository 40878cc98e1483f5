import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { StrokeLine } from '../../components/images/Strokes';
import { useDrag } from '../../components/images/useDrag';
import { MARGIN_WIDTH } from '../../components/items/RuledRow';
import { themedStyles, useColours } from '../../components/theme';
import { GestureDetector, Path, Svg } from '../../device/views/nativeViews';
import { clamp, WHOLE } from '../../notebook/geometry/geometry';
import { ontoBox } from '../../notebook/geometry/perspective';
import { flattenPoints, pointsOf } from '../../notebook/geometry/strokes';
import { newId } from '../../notebook/storage/newId';

/** @import { Point, Size } from '../../notebook/geometry/geometry' */
/** @import { Stroke } from '../../notebook/geometry/strokes' */

const RULE_GAP = 36;
const PEN = { colour: '', width: 2.5, isHighlighter: false, isHidden: false };
// Here a stroke's points are on the sheet, in points.
const AS_THEY_ARE = ontoBox(WHOLE);

/**
 * Below 1 when the sheet has become smaller than what is written on it, as after Reveal.
 * @param {Stroke[]} strokes
 * @param {Size} size
 */
const scaleToFit = (strokes, { width, height }) =>
  strokes
    .flatMap(pointsOf)
    .reduce(
      (scale, { x, y }) => Math.min(scale, width / (x + PEN.width), height / (y + PEN.width)),
      1,
    );

/** @param {Size} size */
const rulesOver = ({ width, height }) =>
  Array.from({ length: height / RULE_GAP }, (_, n) => `M0 ${(n + 1) * RULE_GAP}h${width}`).join('');

/**
 * A ruled sheet to write on by finger or stylus.
 * @param {{ size: Size, strokes: Stroke[], onChange: (strokes: Stroke[]) => void }} props
 */
export function Working({ size, strokes, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colours = useColours();
  const scale = useMemo(() => scaleToFit(strokes, size) || 1, [strokes, size]);
  const sheet = { width: size.width / scale, height: size.height / scale };

  /** @param {Point} point A finger that runs off the edge must not shrink the rest. */
  const onSheet = ({ x, y }) => ({
    x: clamp(x, 0, sheet.width - PEN.width),
    y: clamp(y, 0, sheet.height - PEN.width),
  });

  const { gesture, preview } = useDrag({
    name: 'pad',
    viewport: { scale, x: 0, y: 0 },
    start(from) {
      let stroke = { ...PEN, id: newId(), points: flattenPoints([onSheet(from)]) };
      /** @param {Point} to */
      const moveTo = (to) =>
        (stroke = { ...stroke, points: [...stroke.points, ...flattenPoints([onSheet(to)])] });
      return { moveTo };
    },
    commit: (/** @type {Stroke} */ stroke) => onChange([...strokes, stroke]),
  });
  const shown = preview ? [...strokes, preview] : strokes;

  return (
    <View style={styles.paper}>
      {shown.length === 0 && (
        <Text variant="caption" tone="muted" style={styles.hint}>
          {t('review.padHint')}
        </Text>
      )}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('review.working')}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <Svg {...size} viewBox={`0 0 ${sheet.width} ${sheet.height}`}>
            <Path d={rulesOver(sheet)} stroke={colours.rule} />
            <Path d={`M${MARGIN_WIDTH} 0v${sheet.height}`} stroke={colours.margin} />
            {shown.map((stroke) => (
              <StrokeLine
                key={stroke.id}
                stroke={stroke}
                matrix={AS_THEY_ARE}
                colour={colours.text}
              />
            ))}
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  paper: {
    flex: 1,
    overflow: 'hidden',
    direction: 'ltr',
    borderTopWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.raised,
  },
  hint: { marginTop: 12, marginLeft: MARGIN_WIDTH + 12 },
}));
