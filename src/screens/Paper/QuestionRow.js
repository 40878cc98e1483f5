import { createContext, memo, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/controls/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { Text } from '../../components/controls/Text';
import { RowImage } from '../../components/items/RowImage';
import { SubjectLabel } from '../../components/items/SubjectLabel';
import { GUTTER, themedStyles, TOUCH } from '../../components/theme';
import { DragHandle } from '../../device/views/SortableList';

/** @import { Row } from '../../notebook/lists/rows' */

/** The index of the row in the middle of the screen. Rows far from it hold no image in memory. */
export const ImagesNearContext = createContext(0);
const ROWS_NEAR = 14;

const IMAGE = { height: 60, leastWidth: 160 };

/**
 * All of a strip, or the top of a taller crop.
 * @param {NonNullable<Row['thumbnail']> & { index: number }} props
 */
function Thumbnail({ path, size, index }) {
  const isFar = Math.abs(index - use(ImagesNearContext)) > ROWS_NEAR;
  const maxWidth = Math.max((IMAGE.height * size.width) / size.height, IMAGE.leastWidth);
  const frame = { maxWidth, aspectRatio: maxWidth / IMAGE.height };
  return <RowImage path={path} size={size} frame={frame} isFar={isFar} />;
}

/** A question of the paper. Its margin is the handle, and its buttons do the same without a drag. */
export const QuestionRow = memo(
  /**
   * @param {object} props
   * @param {Row} props.row
   * @param {number} props.index
   * @param {number} props.number As it is printed.
   * @param {boolean} props.isLast
   * @param {boolean} props.isLifted
   * @param {(id: string, to: number) => void} props.onMove
   * @param {(id: string, index: number) => void} props.onRemove
   */
  function Question({ row, index, number, isLast, isLifted, onMove, onRemove }) {
    const { t } = useTranslation();
    const styles = useStyles();

    const text = row.questionText.replace(/\s+/g, ' ');

    return (
      <View testID="question" style={[styles.row, isLifted && styles.lifted]}>
        <View style={styles.margin}>
          <DragHandle style={StyleSheet.absoluteFill}>
            <View aria-hidden testID="handle" style={styles.handle}>
              <Text variant="label" maxFontSizeMultiplier={1.3}>
                {number}
              </Text>
              <Icon name="drag" tone="outline" />
            </View>
          </DragHandle>
        </View>
        <View style={styles.writing}>
          <View
            accessible
            role="group"
            aria-label={`${number}. ${text || t('row.photoQuestion')}`}
            style={styles.question}
          >
            {row.thumbnail && <Thumbnail {...row.thumbnail} index={index} />}
            {text ? <Text numberOfLines={row.thumbnail ? 1 : 2}>{text}</Text> : null}
          </View>
          <View style={styles.controls}>
            <View style={styles.subject}>
              <SubjectLabel item={row} numberOfLines={1} />
            </View>
            <IconButton
              icon="arrow-up"
              label={t('paper.moveUp', { number })}
              disabled={index === 0}
              onPress={() => onMove(row.id, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('paper.moveDown', { number })}
              disabled={isLast}
              onPress={() => onMove(row.id, index + 1)}
            />
            <IconButton
              icon="close"
              label={t('paper.remove', { number })}
              onPress={() => onRemove(row.id, index)}
            />
          </View>
        </View>
      </View>
    );
  },
);

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.screen,
  },
  lifted: { backgroundColor: colours.tint },
  margin: { width: TOUCH + 1, borderEndWidth: 1, borderColor: colours.margin },
  handle: { flex: 1, alignItems: 'center', gap: 8, paddingTop: 12 },
  writing: { flex: 1, paddingTop: 10, paddingStart: 12 },
  question: { gap: 4, paddingEnd: GUTTER },
  controls: { flexDirection: 'row', alignItems: 'center', paddingEnd: 6 },
  subject: { flex: 1 },
}));
