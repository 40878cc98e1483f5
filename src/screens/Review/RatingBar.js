import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BUTTON_HEIGHT } from '../../components/controls/Button';
import { Icon } from '../../components/controls/Icon';
import { Tappable } from '../../components/controls/Tappable';
import { Text } from '../../components/controls/Text';
import { useToday } from '../../components/data/useToday';
import { RADIUS, themedStyles, TIGHT_FONT_SCALE } from '../../components/theme';
import { afterRating, STARS } from '../../notebook/review/schedule';

/** @import { Schedule, Stars } from '../../notebook/review/schedule' */

const STAR_SIZE = 16;

/**
 * The five ratings, each with what it would do. The prompt under them takes Reveal's place, so
 * that a quick learner's next tap is never on the spot of the last.
 *
 * @param {{ schedule: Schedule, onRate: (stars: Stars) => void }} props
 */
export function RatingBar({ schedule, onRate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();

  return (
    <>
      <View style={styles.ratings}>
        {STARS.map((stars) => {
          const { state, intervalDays } = afterRating(schedule, stars, today);
          const wait = state === 'active' && t('counts.days', { count: intervalDays });
          const words = { stars: t('counts.stars', { count: stars }), wait };
          return (
            <Tappable
              key={stars}
              aria-label={t(wait ? 'review.rating' : 'review.lastRating', words)}
              onPress={() => onRate(stars)}
              style={styles.rating}
            >
              <View style={[styles.stars, stars === 4 && styles.twoByTwo]}>
                {STARS.slice(0, stars).map((star) => (
                  <Icon key={star} name="star" size={STAR_SIZE} tone="star" />
                ))}
              </View>
              <Text maxFontSizeMultiplier={TIGHT_FONT_SCALE} style={styles.outcome}>
                {wait || t('review.finish')}
              </Text>
            </Tappable>
          );
        })}
      </View>
      <View style={styles.prompt}>
        <Text variant="label" maxFontSizeMultiplier={TIGHT_FONT_SCALE} style={styles.centred}>
          {t('review.prompt')}
        </Text>
        <Text
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          style={styles.centred}
        >
          {t('review.scale')}
        </Text>
      </View>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  ratings: { flexDirection: 'row', gap: 4 },
  rating: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.outline,
  },
  stars: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    width: 3 * STAR_SIZE + 2,
    minHeight: 2 * STAR_SIZE + 4,
  },
  twoByTwo: { width: 2 * STAR_SIZE + 2 },
  outcome: { fontSize: 13, lineHeight: 16, textAlign: 'center' },
  prompt: { minHeight: BUTTON_HEIGHT, justifyContent: 'center' },
  centred: { textAlign: 'center' },
}));
