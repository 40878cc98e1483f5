import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LastTime } from './LastTime';
import { RatingBar } from './RatingBar';
import { BarButton } from '../../components/controls/BarButton';
import { Button, BUTTON_HEIGHT } from '../../components/controls/Button';
import { MODES } from '../../notebook/review/session';

/**
 * What can be done with the current item. The ratings appear above Reveal's row, so that a quick
 * learner's next tap is never on the spot of the last.
 *
 * @param {object} props
 * @param {import('../../notebook/review/session').Session} props.session
 * @param {import('../../notebook/items/readItems').Item} props.item
 * @param {import('./usePad').Pad | null} props.pad
 * @param {() => void} props.reveal
 * @param {(stars: import('../../notebook/schedule/schedule').Stars) => void} props.rate
 * @param {() => void} props.skip
 */
export function Controls({ session: { mode, isRevealed }, item, pad, reveal, rate, skip }) {
  const { t } = useTranslation();
  return (
    <>
      {isRevealed && <RatingBar schedule={MODES[mode].isRecorded ? item : null} onRate={rate} />}
      <View style={styles.row}>
        <BarButton
          label={t('review.skip')}
          icon="skip-next-outline"
          style={styles.side}
          onPress={skip}
        />
        <View style={styles.middle}>
          {isRevealed ? (
            <LastTime item={item} />
          ) : (
            <Button look="main" label={t('common.reveal')} onPress={reveal} />
          )}
        </View>
        {pad && (
          <BarButton
            label={t('review.pad')}
            icon={pad.isOpen ? 'chevron-down' : 'draw'}
            aria-expanded={pad.isOpen}
            style={styles.side}
            onPress={pad.toggle}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, marginHorizontal: -8 },
  side: { flexGrow: 0, minHeight: BUTTON_HEIGHT, paddingHorizontal: 4 },
  middle: { flex: 1, justifyContent: 'center', minHeight: BUTTON_HEIGHT },
});
