import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/controls/Icon';
import { Tappable } from '../../components/controls/Tappable';
import { Text } from '../../components/controls/Text';
import { useToday } from '../../components/data/useToday';
import { RADIUS, themedStyles, TIGHT_FONT_SCALE } from '../../components/theme';
import { afterRating, STARS } from '../../notebook/schedule/schedule';

/** @import { TFunction } from 'i18next' */
/** @import { Schedule, Stars } from '../../notebook/schedule/schedule' */

const RATING_NAMES = /** @type {const} */ ({
  1: 'forgot',
  2: 'wrong',
  3: 'shaky',
  4: 'good',
  5: 'easy',
});

/**
 * @param {TFunction} t
 * @param {Schedule} after
 * @returns {{ short: string, spoken: string }}
 */
function describeOutcome(t, { state, intervalDays }) {
  const wait = t('counts.days', { count: intervalDays });
  return state === 'active'
    ? { short: wait, spoken: t('review.backIn', { wait }) }
    : { short: t('states.completed'), spoken: t('states.completed') };
}

/**
 * The five ratings under their prompt, each with what it would do.
 * @param {object} props
 * @param {Schedule | null} props.schedule Null where a rating changes nothing.
 * @param {(stars: Stars) => void} props.onRate
 */
function Ratings({ schedule, onRate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();

  return (
    <>
      <Text variant="label" maxFontSizeMultiplier={TIGHT_FONT_SCALE} style={styles.prompt}>
        {t('review.prompt')}
      </Text>
      <View style={styles.ratings}>
        {STARS.map((stars) => {
          const word = t(`review.ratings.${RATING_NAMES[stars]}`);
          const outcome = schedule && describeOutcome(t, afterRating(schedule, stars, today));
          const name = [t('counts.stars', { count: stars }), word, outcome?.spoken];
          return (
            <Tappable
              key={stars}
              aria-label={name.filter(Boolean).join(', ')}
              onPress={() => onRate(stars)}
              style={styles.rating}
            >
              <Text maxFontSizeMultiplier={TIGHT_FONT_SCALE} style={styles.word}>
                {/* The space is for tools that match a button's text to its name. */}
                {`${word} `}
              </Text>
              <Icon name="star" size={10} tone="star" times={stars} />
              {outcome && (
                <Text tone="muted" maxFontSizeMultiplier={TIGHT_FONT_SCALE} style={styles.outcome}>
                  {outcome.short}
                </Text>
              )}
            </Tappable>
          );
        })}
      </View>
    </>
  );
}

export const RatingBar = memo(Ratings);

const useStyles = themedStyles((colours) => ({
  prompt: { textAlign: 'center' },
  ratings: { flexDirection: 'row', gap: 4, marginHorizontal: -8 },
  // Equal, unless "Completed" needs more than its share.
  rating: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.outline,
  },
  word: { minWidth: 52, fontSize: 14, lineHeight: 18, fontWeight: '600', textAlign: 'center' },
  outcome: { paddingHorizontal: 1, fontSize: 12, lineHeight: 16, textAlign: 'center' },
}));
