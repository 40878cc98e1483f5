import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/Button';
import { Text } from '../controls/Text';
import { useNotebook } from '../data/useNotebook';
import { useTask } from '../hooks/useTask';
import { counted } from '../language/wording';
import { Notice } from '../layout/Notice';

/** @param {import('../../notebook/drafts/drafts').Draft} draft */
function describeDraft({ isEdit, values, sides }) {
  const images = sides.length > 0 && counted(sides.length, 'image');
  return [isEdit ? 'Edit' : 'New', values.subject.trim(), images, values.questionText.trim()]
    .filter(Boolean)
    .join(' · ');
}

/**
 * Offers Resume or Discard for a draft that was left unfinished.
 *
 * @param {object} props
 * @param {(screen: 'Editor' | 'Metadata') => void} props.onResume Gets the screen where it stopped.
 * @param {() => unknown} [props.onDiscarded]
 */
export function WaitingDraft({ onResume, onDiscarded }) {
  const notebook = useNotebook();
  const task = useTask();
  const { draft } = notebook.getDraftState();

  async function discard() {
    await notebook.discard();
    await onDiscarded?.();
  }

  return (
    draft && (
      <View style={styles.draft}>
        <Text tone="pencil" numberOfLines={2}>
          {describeDraft(draft)}
        </Text>
        <Notice message={task.error} />
        <View style={styles.buttons}>
          <Button
            look="main"
            label="Resume"
            style={styles.button}
            onPress={() => onResume(draft.openSideId ? 'Editor' : 'Metadata')}
          />
          <Button
            look="danger"
            label="Discard"
            style={styles.button}
            onPress={() => task.run(discard)}
          />
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  draft: { gap: 10 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
