import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackupProgress } from '../../components/backup/BackupProgress';
import { useBackup } from '../../components/backup/useBackup';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Notice } from '../../components/controls/Notice';
import { Text } from '../../components/controls/Text';
import { useNotebook } from '../../components/data/useNotebook';
import { useRead } from '../../components/data/useRead';
import { useToday } from '../../components/data/useToday';
import { useTask } from '../../components/hooks/useTask';
import { GUTTER, themedStyles } from '../../components/theme';

/** One quiet line, when there is work worth losing and no recent backup. */
export function BackupHint() {
  const styles = useStyles();
  const { t } = useTranslation();
  const notebook = useNotebook();
  const backup = useBackup();
  const task = useTask();
  const isNeeded = useRead('readNeedsBackup', useToday());
  const dismiss = () => notebook.changeSettings({ backupHintDismissedAt: notebook.now() });

  return (
    <>
      <BackupProgress backup={backup} />
      <Notice isInset message={task.error} />
      {isNeeded && (
        <View style={styles.line}>
          <Text variant="caption" tone="muted" style={styles.words}>
            {t('backup.hint')}
          </Text>
          <Button look="quiet" label={t('backup.start')} onPress={backup.start} />
          <IconButton icon="close" label={t('backup.dismiss')} onPress={() => task.run(dismiss)} />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: GUTTER,
    paddingEnd: 6,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
  words: { flex: 1 },
}));
