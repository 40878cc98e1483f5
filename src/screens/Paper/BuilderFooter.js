import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/controls/Notice';
import { Text } from '../../components/controls/Text';
import { Status } from '../../components/layout/Status';
import { usePlan } from '../../components/subscription/usePlan';

/**
 * @param {object} props
 * @param {import('./useDesign').Designing} props.designing
 * @param {import('./usePreview').Preview} props.preview
 * @param {import('./usePaperExport').PaperExport} props.exporting
 */
export function BuilderFooter({ designing, preview, exporting }) {
  const { t } = useTranslation();
  const paperLimit = usePlan()?.paperLimit ?? Infinity;
  const { design, hasChanges, undoRemoval } = designing;
  const result = hasChanges ? null : exporting.result;
  const warning = result?.lostImages
    ? t('printing.lostImages', { count: result.lostImages })
    : null;

  return (
    <>
      <Notice message={exporting.task.error ?? preview.task.error ?? warning} />
      {result && <Status message={t('paper.kept')} />}
      {undoRemoval && !preview.pages && (
        <Status message={t('paper.removed')}>
          <Button look="quiet" label={t('common.undo')} icon="undo" onPress={undoRemoval} />
        </Status>
      )}
      {design.itemIds.length > paperLimit && !exporting.task.error && (
        <Text variant="caption" tone="muted">
          {t('errors.paper-limit', { limit: paperLimit })}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          label={t(preview.pages ? 'paper.change' : 'paper.preview')}
          isBusy={preview.task.isBusy}
          style={styles.button}
          onPress={preview.pages ? preview.close : preview.open}
        />
        <Button
          look="main"
          label={t('printing.export')}
          style={styles.button}
          onPress={exporting.start}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '40%' },
});
