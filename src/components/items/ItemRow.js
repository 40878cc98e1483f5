import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowImage } from './RowImage';
import { RuledRow } from './RuledRow';
import { StarRow } from './StarRow';
import { describeSubject, Swatch } from './SubjectLabel';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { useToday } from '../data/useToday';
import { describeDay, describeDue } from '../language/dates';

/** @import { HistoryRow } from '../../notebook/lists/history' */
/** @import { Row } from '../../notebook/lists/rows' */
/** @import { MissedRow } from '../../notebook/stats/readStats' */
/** @typedef {Row | HistoryRow | MissedRow} AnyRow */

/**
 * What a list's own headings say already, and its rows leave out.
 * @typedef {{ isUnderSubject?: boolean, isUnderDay?: boolean }} Setting
 */

/**
 * @param {import('i18next').TFunction} t
 * @param {AnyRow} row
 * @param {string} today
 * @returns {{ text: string, isOverdue?: boolean }}
 */
function statusOf(t, row, today) {
  if ('reviewId' in row) {
    return { text: t('row.reviewed', { day: describeDay(t, row.day, today) }) };
  }
  if ('misses' in row) {
    return { text: t('row.missed', { misses: row.misses, ratings: row.ratings }) };
  }
  return describeDue(t, row, today);
}

/**
 * @param {import('i18next').TFunction} t
 * @param {AnyRow} row
 * @param {string} today
 * @param {Setting} setting
 */
function wordsFor(t, row, today, { isUnderSubject, isUnderDay }) {
  const status = statusOf(t, row, today);
  const showsStatus = !isUnderDay || status.isOverdue;
  const question = row.questionText.replace(/\s+/g, ' ');
  const topic = isUnderSubject ? row.learningContent : describeSubject(row);

  // Screen readers get what is left out too, after what shows.
  const name = [
    question || t('row.photoQuestion'),
    topic,
    showsStatus && status.text,
    isUnderSubject && row.subject,
    !showsStatus && status.text,
    row.stars && t('counts.stars', { count: row.stars }),
  ];
  return {
    question,
    topic,
    status: showsStatus && status.text,
    name: name.filter(Boolean).join(', '),
  };
}

/** The row of every list: the question itself, over a caption. In History it stands for a review. */
export const ItemRow = memo(
  /**
   * @param {Setting & {
   *   row: AnyRow,
   *   isSelected?: boolean,
   *   onPress: (id: string) => void,
   *   onLongPress?: (id: string) => void,
   * }} props `isSelected` is given during a selection.
   */
  function Row({ row, isSelected, onPress, onLongPress, ...setting }) {
    const { t } = useTranslation();
    const { question, topic, status, name } = wordsFor(t, row, useToday(), setting);

    return (
      <RuledRow
        aria-label={name}
        // The browser's word for a chosen button, then the phones'.
        aria-pressed={isSelected}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onPress(row.id)}
        onLongPress={onLongPress && (() => onLongPress(row.id))}
        isTinted={isSelected}
        mark={
          isSelected === undefined ? (
            !setting.isUnderSubject && <Swatch colour={row.colour} size={9} />
          ) : (
            <Icon
              name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
              tone={isSelected ? 'accent' : 'outline'}
            />
          )
        }
      >
        {row.thumbnail && <RowImage {...row.thumbnail} />}
        {/* Each text ends in a space, for tools that match a row's text to its name. */}
        {question ? <Text numberOfLines={row.thumbnail ? 1 : 3}>{`${question} `}</Text> : null}
        {topic || status || row.stars ? (
          <View style={styles.caption}>
            <Text variant="caption" tone="muted" numberOfLines={1} style={styles.topic}>
              {topic && `${topic} `}
            </Text>
            {status && (
              <Text variant="caption" tone="muted">
                {status}
              </Text>
            )}
            {row.stars && <StarRow stars={row.stars} size={13} />}
          </View>
        ) : null}
      </RuledRow>
    );
  },
);

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  topic: { flexGrow: 1, flexShrink: 1, flexBasis: 64 },
});
