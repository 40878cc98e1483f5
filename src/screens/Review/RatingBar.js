import { View } from 'react-native';

import { BUTTON_HEIGHT } from '../../components/Button';
import { useToday } from '../../components/hooks/useToday';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { RADIUS, themedStyles, TIGHT_FONT_SCALE } from '../../components/theme';
import { counted } from '../../components/wording';
import { afterRating, STARS } from '../../notebook/schedule';

/** @import { Schedule, Stars } from '../../notebook/schedule' */

/**
 * The five ratings, each with what it would do. The prompt under them takes Reveal's place, so the
 * second half of a double tap on Reveal lands on plain text, and that of a star misses Reveal.
 *
 * @param {{ schedule: Schedule, onRate: (stars: Stars) => void }} props
 */
export function RatingBar({ schedule, onRate }) {
  const styles = useStyles();
  const today = useToday();

  return (
    <>
      <View style={styles.ratings}>
        {STARS.map((stars) => {
          const { state, intervalDays } = afterRating(schedule, stars, today);
          const wait = state === 'active' && counted(intervalDays, 'day');
          return (
            <Tappable
              key={stars}
              aria-label={`${counted(stars, 'star')}, ${wait ? `back in ${wait}` : 'completes it'}`}
              onPress={() => onRate(stars)}
              style={styles.rating}
            >
              <View style={styles.stars}>
                <Text variant="heading" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
                  {stars}
                </Text>
                <Icon name="star" size={20} tone="star" />
              </View>
              <Text tone="pencil" maxFontSizeMultiplier={TIGHT_FONT_SCALE} style={styles.outcome}>
                {wait || 'Finish'}
              </Text>
            </Tappable>
          );
        })}
      </View>
      <View style={styles.prompt}>
        <Text variant="label" style={styles.centred}>
          How well did you know it?
        </Text>
        <Text variant="caption" tone="pencil" style={styles.centred}>
          1 is not at all, 5 is perfectly.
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
    minHeight: 64,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.outline,
  },
  stars: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  outcome: { fontSize: 12, lineHeight: 16, textAlign: 'center' },
  prompt: { minHeight: BUTTON_HEIGHT, justifyContent: 'center' },
  centred: { textAlign: 'center' },
}));
