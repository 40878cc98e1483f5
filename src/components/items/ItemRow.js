import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StarRow } from './StarRow';
import { describeSubject, SubjectLabel } from './SubjectLabel';
import { Icon } from '../controls/Icon';
import { Tappable } from '../controls/Tappable';
import { Text } from '../controls/Text';
import { useToday } from '../data/useToday';
import { StoredImage } from '../images/StoredImage';
import { describeDay, describeDue } from '../language/dates';
import { GUTTER, themedStyles } from '../theme';

/** @import { HistoryRow } from '../../notebook/lists/history' */
/** @import { Row } from '../../notebook/lists/rows' */

/** From the edge of a list to its red margin line. */
export const MARGIN_WIDTH = 100;

/**
 * @param {import('i18next').TFunction} t
 * @param {Row | HistoryRow} row
 * @param {string} today
 * @param {boolean} [showsState]
 */
function describeStatus(t, row, today, showsState) {
  if ('stars' in row) {
    return { text: t('row.reviewed', { day: describeDay(t, row.day, today) }), isOverdue: false };
  }
  const due = describeDue(t, row, today);
  return showsState && row.state === 'active'
    ? { ...due, text: `${t('states.active')} · ${due.text}` }
    : due;
}

/** The row of every list: an item, or in History a review of one. */
export const ItemRow = memo(
  /**
   * @param {object} props
   * @param {Row | HistoryRow} props.row
   * @param {boolean} [props.showsState]
   * @param {boolean} [props.isSelected] Given during a selection.
   * @param {(id: string) => void} props.onPress
   * @param {(id: string) => void} [props.onLongPress]
   */
  function Row({ row, showsState, isSelected, onPress, onLongPress }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const status = describeStatus(t, row, useToday(), showsState);
    const title = row.questionText.replace(/\s+/g, ' ') || t('row.photoQuestion');
    const stars = 'stars' in row && row.stars;
    const name = [
      title,
      describeSubject(row),
      status.text,
      stars && t('counts.stars', { count: stars }),
    ];

    return (
      <Tappable
        aria-label={name.filter(Boolean).join(', ')}
        // The browser's word for a chosen button, then the phones'.
        aria-pressed={isSelected}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onPress(row.id)}
        onLongPress={onLongPress && (() => onLongPress(row.id))}
        style={[styles.row, isSelected && styles.selected]}
      >
        <View style={styles.margin}>
          {row.thumbnailPath ? (
            <View testID="thumbnail" style={styles.thumbnail}>
              <StoredImage path={row.thumbnailPath} contentFit="contain" />
            </View>
          ) : (
            <Icon name="text" tone="outline" />
          )}
        </View>
        <View style={styles.writing}>
          {/* Each line ends in a space, for tools that match a row's text to its name. */}
          <Text numberOfLines={2}>{`${title} `}</Text>
          <SubjectLabel item={row} numberOfLines={1} />
          <View style={styles.status}>
            {stars && <StarRow stars={stars} />}
            <Text variant="caption" tone={status.isOverdue ? 'red' : 'muted'} style={styles.shrink}>
              {status.text}
            </Text>
          </View>
        </View>
        {isSelected !== undefined && (
          <View style={styles.tick}>
            <Icon
              name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
              tone={isSelected ? 'accent' : 'outline'}
            />
          </View>
        )}
      </Tappable>
    );
  },
);

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colours.rule },
  selected: { backgroundColor: colours.tint },
  tick: { justifyContent: 'center', paddingEnd: GUTTER },
  margin: { width: MARGIN_WIDTH, alignItems: 'center', justifyContent: 'center' },
  thumbnail: { width: 80, height: 60 },
  writing: { flex: 1, paddingVertical: 10, paddingHorizontal: 12 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  shrink: { flexShrink: 1 },
}));
