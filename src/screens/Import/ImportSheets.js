import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ImportPreview } from './ImportPreview';
import { useImportSteps } from './useImportSteps';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/controls/Notice';
import { Text } from '../../components/controls/Text';
import { Status } from '../../components/layout/Status';
import { ProgressSheet } from '../../components/sheets/ProgressSheet';
import { Sheet } from '../../components/sheets/Sheet';

const OTHER_RESULTS = /** @type {const} */ ([
  'updated',
  'deleted',
  'replaced',
  'repaired',
  'alreadyHere',
]);

/**
 * The sheet for each step of an import.
 * @param {{ receive: import('../../components/backup/useImport').ReceiveZip, onClose: () => void }} props
 */
export function ImportSheets({ receive, onClose }) {
  const { t } = useTranslation();
  const { task, preview, result, previewIntact, start } = useImportSteps(receive, onClose);

  if (result) {
    const { counts, folderName } = result;
    return (
      <Sheet title={t('import.finished')} closeLabel={t('common.done')} onClose={onClose}>
        <Status message={t('import.added', { count: counts.added })} />
        {OTHER_RESULTS.filter((name) => counts[name] > 0).map((name) => (
          <Text key={name} tone="muted" style={styles.underStatus}>
            {t(`import.${name}`, { count: counts[name] })}
          </Text>
        ))}
        {folderName ? <Text tone="muted">{t('folder.adopted', { name: folderName })}</Text> : null}
      </Sheet>
    );
  }
  if (task.isBusy) {
    return preview ? (
      <ProgressSheet title={t('import.running')} task={task} />
    ) : (
      <ProgressSheet title={t('import.reading')} task={{ ...task, cancel: onClose }} />
    );
  }
  if (task.error) {
    return (
      <Sheet
        title={t('import.failed')}
        detail={t('import.unchanged')}
        closeLabel={t('common.done')}
        onClose={onClose}
      >
        <Notice message={task.error} />
        {previewIntact && <Button label={t('import.intact')} onPress={previewIntact} />}
      </Sheet>
    );
  }
  return (
    preview && (
      <ImportPreview
        preview={preview}
        onStart={(bringsBack) => start(preview, bringsBack)}
        onClose={onClose}
      />
    )
  );
}

const styles = StyleSheet.create({ underStatus: { marginStart: 28 } });
