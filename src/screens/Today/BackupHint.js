import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackupProgress } from '../../components/backup/BackupProgress';
import { useBackup } from '../../components/backup/useBackup';
import { useFolderBackup } from '../../components/backup/useFolderBackup';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Notice } from '../../components/controls/Notice';
import { Text } from '../../components/controls/Text';
import { useNotebook } from '../../components/data/useNotebook';
import { useRead } from '../../components/data/useRead';
import { useToday } from '../../components/data/useToday';
import { useTask } from '../../components/hooks/useTask';
import { GUTTER, themedStyles } from '../../components/theme';

/** @param {{ children?: import('react').ReactNode, words: import('react').ReactNode, onDismiss?: () => void }} props */
function Line({ words, children, onDismiss }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <View style={styles.content}>
        <View style={styles.words}>{words}</View>
        <View style={styles.buttons}>{children}</View>
      </View>
      {onDismiss && <IconButton icon="close" label={t('backup.dismiss')} onPress={onDismiss} />}
    </View>
  );
}

/** One quiet line, when there is work worth losing and no recent backup, or the automatic one is in trouble. */
export function BackupHint() {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const backup = useBackup();
  const { failure, loss } = useFolderBackup();
  const { run, error } = useTask();
  const isNeeded = useRead('readNeedsBackup', useToday());
  const dismiss = () => notebook.changeSettings({ backupHintDismissedAt: notebook.now() });
  const chooseFolder = () => run(() => notebook.chooseBackupFolder({ isAgain: true }));

  return (
    <>
      <BackupProgress backup={backup} />
      <Notice isInset message={error} />
      {failure ? (
        <Line words={<Notice message={failure} />}>
          <Button look="quiet" label={t('folder.choose')} onPress={chooseFolder} />
          <Button look="quiet" label={t('trouble.tryAgain')} onPress={notebook.keepFolderBackup} />
        </Line>
      ) : loss ? (
        <Line words={<Notice message={loss} />} onDismiss={() => run(notebook.forgetLostImages)} />
      ) : (
        isNeeded && (
          <Line
            words={
              <Text variant="caption" tone="muted">
                {t('backup.hint')}
              </Text>
            }
            onDismiss={() => run(dismiss)}
          >
            {notebook.canChooseFolder && (
              <Button look="quiet" label={t('folder.title')} onPress={chooseFolder} />
            )}
            <Button look="quiet" label={t('backup.start')} onPress={backup.start} />
          </Line>
        )
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingStart: GUTTER,
    paddingEnd: 6,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    justifyContent: 'space-between',
  },
  words: { flexShrink: 1, justifyContent: 'center', minHeight: 44, paddingEnd: 10 },
  // Their own padding would indent them from the words above.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, marginStart: -12 },
}));
