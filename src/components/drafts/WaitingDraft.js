import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/Button';
import { Notice } from '../controls/Notice';
import { Text } from '../controls/Text';

/**
 * Offers Resume or Discard for a draft that was left unfinished.
 *
 * @param {object} props
 * @param {import('../../notebook/drafts/drafts').OpenDraft} props.draft
 * @param {() => void} props.onResume
 * @param {() => void} props.onDiscard
 */
export function WaitingDraft({
  draft: { isEdit, isSalvaged, isUntouched, values, sides },
  onResume,
  onDiscard,
}) {
  const { t } = useTranslation();
  const summary = [
    t(isEdit ? 'draft.edit' : isUntouched ? 'draft.next' : 'draft.new'),
    values.subject.trim(),
    sides.length > 0 && t('counts.images', { count: sides.length }),
    values.questionText.trim(),
  ];

  return (
    <View style={styles.draft}>
      <Text tone="muted" numberOfLines={2}>
        {summary.filter(Boolean).join(' · ')}
      </Text>
      {isSalvaged && <Notice message={t('draft.salvaged')} />}
      <View style={styles.buttons}>
        <Button look="main" label={t('draft.resume')} style={styles.button} onPress={onResume} />
        <Button
          look="danger"
          label={t('common.discard')}
          style={styles.button}
          onPress={onDiscard}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  draft: { gap: 10 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
