import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Tappable } from '../../components/controls/Tappable';
import { Text } from '../../components/controls/Text';
import { formatDay } from '../../components/language/dates';
import { useScreenLayout } from '../../components/layout/useScreenLayout';
import { GUTTER, RADIUS, themedStyles } from '../../components/theme';

/** @import { Day } from '../../notebook/days' */

const LEAST_WIDTH = 46;
const GAP = 2;

/**
 * The width at which the strip's edge cuts a day in half, which shows that it scrolls.
 * @param {number} stripWidth
 */
function dayWidthIn(stripWidth) {
  const room = stripWidth - GUTTER;
  const wholeDays = Math.floor(room / (LEAST_WIDTH + GAP) - 0.5);
  return room / (wholeDays + 0.5) - GAP;
}

const DayCell = memo(
  /** @param {{ day: Day, count: number, minWidth: number, isSelected: boolean, onSelect: (day: Day) => void }} props */
  function Cell({ day, count, minWidth, isSelected, onSelect }) {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
      <Tappable
        role="radio"
        aria-checked={isSelected}
        aria-label={t('upcoming.dueOnDay', { day: formatDay(t, day, 'weekdayInFull'), due: count })}
        onPress={() => onSelect(day)}
        style={[styles.day, { minWidth }, isSelected && styles.selected]}
      >
        <Text variant="caption" tone="muted">
          {formatDay(t, day, day.endsWith('-01') ? 'month' : 'weekday')}
        </Text>
        <Text variant="heading">{formatDay(t, day, 'dayOfMonth')}</Text>
        <Text
          variant="caption"
          tone={count > 0 ? 'onAccent' : 'muted'}
          style={[styles.count, count > 0 && styles.someDue]}
        >
          {count}
        </Text>
      </Tappable>
    );
  },
);

/**
 * Scrolls the selected day to its middle.
 * @param {{ days: { day: Day, count: number }[], selected: Day, onSelect: (day: Day) => void }} props
 */
export function DayStrip({ days, selected, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const { bodyWidth } = useScreenLayout();
  const [length, setLength] = useState(0);

  // The cells are about equally wide, at any text size.
  const index = days.findIndex(({ day }) => day === selected);
  const middle = GUTTER + ((index + 0.5) / days.length) * (length - 2 * GUTTER);
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, middle - bodyWidth / 2) });
  }, [middle, bodyWidth]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scroller}
        onContentSizeChange={setLength}
        horizontal
        role="radiogroup"
        aria-label={t('upcoming.day')}
        contentContainerStyle={styles.days}
      >
        {days.map((each) => (
          <DayCell
            key={each.day}
            {...each}
            minWidth={dayWidthIn(bodyWidth)}
            isSelected={each.day === selected}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { borderBottomWidth: 1, borderColor: colours.rule },
  days: { gap: GAP, paddingHorizontal: GUTTER, paddingBottom: 10 },
  day: {
    alignItems: 'center',
    gap: 2,
    padding: 6,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.screen,
  },
  selected: { borderColor: colours.accent, backgroundColor: colours.tint },
  count: { minWidth: 24, paddingHorizontal: 4, textAlign: 'center' },
  someDue: { borderRadius: RADIUS, fontWeight: '600', backgroundColor: colours.accent },
}));
